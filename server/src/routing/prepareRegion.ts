import { WAY_KINDS } from "@/core/api/plans";
import type { Bbox } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import { buildNetwork, type Survey } from "./network/buildNetwork";
import { buildModeGraph } from "./network/modeGraph";
import type { Network } from "./network/network";
import { RoadCollector } from "./network/RoadCollector";
import { ObstacleCollector } from "./obstacles/ObstacleCollector";
import { ExtractError } from "./osm/elements";
import { readExtract } from "./osm/readExtract";
import { extentOf } from "./packed/BoxIndex";
import { NameCollector } from "./packed/names";
import { UNITS_PER_DEGREE } from "./packed/points";
import { cutIntoStretches } from "./packed/stretches";
import { perMode } from "./profiles/profiles";
import { refuseIfTooLarge } from "./regionBytes";
import type { RegionData } from "./regionData";
import { buildScenery } from "./scenery/buildScenery";
import { SceneryCollector } from "./scenery/SceneryCollector";
import { readTerrain } from "./terrain/readTerrain";
import { Terrain, type HeightGrid } from "./terrain/Terrain";
import { wayHeights } from "./terrain/wayHeights";

export interface Progress {
  stage: "read" | "terrain" | TravelMode;
  /** How much of this stage is done, from 0 to 1. */
  share: number;
}

/** The paths of what a region is made from. */
export interface RegionSources {
  extract: string;
  terrain: string[];
}

/** Real regions take 500 or more, so this spares a hopeless one the long wait. */
const LEAST_BYTES_PER_EDGE = 400;

export async function prepareRegion(
  sources: RegionSources,
  onProgress?: (progress: Progress) => void,
): Promise<RegionData> {
  const reporter = (stage: Progress["stage"]) => (share: number) => onProgress?.({ stage, share });
  const names = new NameCollector();
  const roads = new RoadCollector(names);
  const sights = new SceneryCollector(names);
  const obstacles = new ObstacleCollector();
  const shapes = await readExtract(sources.extract, [roads, sights, obstacles], reporter("read"));
  const hasTerrain = sources.terrain.length > 0;
  const survey = buildNetwork(roads, shapes, hasTerrain);
  const { network } = survey;
  if (network.kind.every((kind) => WAY_KINDS[kind] === "ferry")) {
    throw new ExtractError("has no roads or paths.");
  }
  refuseIfTooLarge(network.kind.length * LEAST_BYTES_PER_EDGE);
  const bbox = boxAroundLand(network);
  const terrain: HeightGrid[] = [];
  for (const [index, file] of sources.terrain.entries()) {
    reporter("terrain")(index / sources.terrain.length);
    terrain.push(...(await readTerrain(file, bbox)));
  }
  if (hasTerrain) network.heightsM = heightsOver(survey, terrain);
  return {
    bbox,
    names: names.toNames(),
    network,
    stretches: cutIntoStretches(network),
    obstacles: obstacles.build(shapes),
    terrain,
    scenery: buildScenery(sights, shapes),
    modes: perMode((mode) => buildModeGraph(survey, mode, reporter(mode))),
  };
}

function heightsOver({ network, roads, firstEdge }: Survey, grids: HeightGrid[]): Float32Array {
  const isOnGround = new Uint8Array(network.kind.length);
  roads.forEach((road, at) =>
    isOnGround.fill(Number(road.isOnGround), firstEdge[at], firstEdge[at + 1]),
  );
  const heightsM = wayHeights(network, isOnGround, new Terrain(grids));
  if (heightsM.every(Number.isNaN)) throw new ExtractError("has no way that the terrain covers.");
  return heightsM;
}

function boxAroundLand({ points, firstPoint, kind }: Network): Bbox {
  const box: Bbox = [180, 90, -180, -90];
  for (let edge = 0; edge < kind.length; edge++) {
    if (WAY_KINDS[kind[edge]] === "ferry") continue;
    extentOf(points, firstPoint[edge], firstPoint[edge + 1]).forEach((units, side) => {
      box[side] = (side < 2 ? Math.min : Math.max)(box[side], units / UNITS_PER_DEGREE);
    });
  }
  return box;
}
