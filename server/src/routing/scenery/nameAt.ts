import { bboxAround, type LatLng } from "@/core/geo";
import { SegmentRuler, toUnits, type Points } from "../packed/points";
import { FULL_DETAIL_ZOOM } from "./buildScenery";
import { PLACE_KINDS } from "./namedPlaces";
import { ringContains, signedArea } from "./rings";
import type { Scenery } from "./Scenery";

/** The smallest named park around a position, or else the nearest named street within reach. */
export function nameAt(scenery: Scenery, position: LatLng, withinM: number): string | undefined {
  const encloses = (ring: Points): boolean =>
    ringContains(ring, toUnits(position.lat), toUnits(position.lng));
  let park: { name?: string; area: number } = { area: Infinity };
  let street: { name?: string; gapM: number } = { gapM: withinM };
  for (const feature of scenery.featuresIn(bboxAround(position, withinM), FULL_DETAIL_ZOOM)) {
    const kind = PLACE_KINDS[scenery.kindOf(feature).layer];
    const name = kind && scenery.nameOf(feature);
    if (!name) continue;
    const [outline, ...holes] = scenery.partsOf(feature);
    if (kind === "park" && encloses(outline) && !holes.some(encloses)) {
      const area = signedArea(outline);
      if (area < park.area) park = { name, area };
    } else if (kind === "street") {
      const gapM = distanceToLine(outline, position);
      if (gapM <= street.gapM) street = { name, gapM };
    }
  }
  return park.name ?? street.name;
}

function distanceToLine(line: Points, position: LatLng): number {
  const ruler = new SegmentRuler(line, position);
  let leastM = Infinity;
  for (let point = 0; point < line.length / 2 - 1; point++) {
    leastM = Math.min(leastM, ruler.distanceM(point));
  }
  return leastM;
}
