import type { Bbox } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import type { Stretches } from "./network/joins";
import type { ModeGraph } from "./network/modeGraph";
import type { Network } from "./network/network";
import type { Names } from "./packed/names";
import type { SceneryData } from "./scenery/buildScenery";

/** Raise it with any change to what `RegionData` holds or means. Other versions are refused. */
export const REGION_FORMAT = 1;

/** Everything that is prepared from an extract: a few plain values, and the rest typed arrays. */
export interface RegionData {
  /** Around the ways on land, since a ferry may run far beyond the extract. */
  bbox: Bbox;
  names: Names;
  network: Network;
  stretches: Stretches;
  modes: Record<TravelMode, ModeGraph>;
  scenery: SceneryData;
}
