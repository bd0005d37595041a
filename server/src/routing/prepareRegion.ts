import type { Bbox } from "@/core/geo";
import type { TravelMode } from "@/core/travelModes";
import { buildNetwork } from "./network/buildNetwork";
import { cutIntoStretches } from "./network/joins";
import { buildModeGraph } from "./network/modeGraph";
import { EDGE_KINDS, type Network } from "./network/network";
import { RoadCollector } from "./network/RoadCollector";
import { ExtractError } from "./osm/elements";
import { readExtract } from "./osm/readExtract";
import { extentOf } from "./packed/BoxIndex";
import { NameCollector } from "./packed/names";
import { UNITS_PER_DEGREE } from "./packed/points";
import { perMode } from "./profiles/profiles";
import type { RegionData } from "./regionData";
import { refuseIfTooLarge } from "./regionFile";
import { buildScenery } from "./scenery/buildScenery";
import { SceneryCollector } from "./scenery/SceneryCollector";

export interface Progress {
  stage: "read" | TravelMode;
  /** How much of this stage is done, from 0 to 1. */
  share: number;
}

/** Real regions take 500 or more, so this spares a hopeless one the long wait. */
const LEAST_BYTES_PER_EDGE = 400;

export async function prepareRegion(
  extractPath: string,
  onProgress?: (progress: Progress) => void,
): Promise<RegionData> {
  const reporter = (stage: Progress["stage"]) => (share: number) => onProgress?.({ stage, share });
  const names = new NameCollector();
  const roads = new RoadCollector(names);
  const sights = new SceneryCollector(names);
  const shapes = await readExtract(extractPath, [roads, sights], reporter("read"));
  const survey = buildNetwork(roads, shapes);
  const { network } = survey;
  if (network.kind.every((kind) => EDGE_KINDS[kind] === "ferry")) {
    throw new ExtractError("has no roads or paths.");
  }
  refuseIfTooLarge(network.kind.length * LEAST_BYTES_PER_EDGE);
  return {
    bbox: boxAroundLand(network),
    names: names.toNames(),
    network,
    stretches: cutIntoStretches(network),
    scenery: buildScenery(sights, shapes),
    modes: perMode((mode) => buildModeGraph(survey, mode, reporter(mode))),
  };
}

function boxAroundLand({ points, firstPoint, kind }: Network): Bbox {
  const box: Bbox = [180, 90, -180, -90];
  for (let edge = 0; edge < kind.length; edge++) {
    if (EDGE_KINDS[kind[edge]] === "ferry") continue;
    extentOf(points, firstPoint[edge], firstPoint[edge + 1]).forEach((units, side) => {
      box[side] = (side < 2 ? Math.min : Math.max)(box[side], units / UNITS_PER_DEGREE);
    });
  }
  return box;
}
