import type { Bbox } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import type { ModeGraph } from "./network/modeGraph";
import type { Network } from "./network/network";
import type { ObstacleData } from "./obstacles/Obstacles";
import type { Names } from "./packed/names";
import type { Stretches } from "./packed/stretches";
import type { SceneryData } from "./scenery/buildScenery";
import type { HeightGrid } from "./terrain/Terrain";

/** Raise it with any change to what `RegionData` holds or means. Older regions are then prepared again. */
export const REGION_FORMAT = 3;

/** Everything that is prepared from an extract: a few plain values, and the rest typed arrays. */
export interface RegionData {
  /** Around the ways on land, since a ferry may run far beyond the extract. */
  bbox: Bbox;
  names: Names;
  network: Network;
  stretches: Stretches;
  modes: Record<TravelMode, ModeGraph>;
  obstacles: ObstacleData | null;
  /** Empty without terrain. */
  terrain: HeightGrid[];
  scenery: SceneryData;
}
