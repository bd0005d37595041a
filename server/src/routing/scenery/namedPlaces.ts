import { bboxAround, distanceM, type LatLng } from "@/core/geo";
import { BoxIndex, buildBoxIndex, extentOf } from "../packed/BoxIndex";
import { pointAt, toUnits, UNITS_PER_DEGREE } from "../packed/points";
import type { Scenery } from "./Scenery";
import type { SceneryLayer } from "./sceneryKinds";

export interface NamedPlace extends LatLng {
  name: string;
  /** A park is any named green area. A settlement is anything from a city to a neighbourhood. */
  kind: "street" | "park" | "settlement";
  /** The city, town or village that it belongs to, if one is near. */
  locality: string | undefined;
}

export const PLACE_KINDS: Partial<Record<SceneryLayer, NamedPlace["kind"]>> = {
  road: "street",
  path: "street",
  green: "park",
  place: "settlement",
};

/** An extract has only a point for each locality, so a larger one is taken to reach farther. */
const REACH_M: Partial<Record<string, number>> = { city: 12_000, town: 6_000, village: 4_000 };
const LONGEST_REACH_M = 12_000;
/** Pieces with one name that lie this close are one place, even across a locality's edge. */
const SAME_PLACE_M = 500;

export type LocalityFinder = (position: LatLng) => string | undefined;

/**
 * Each named street, park and settlement, once for each locality that has it. `outsideLocalityAt`
 * is asked where the extract has none, as one cut down to its streets never has.
 */
export function namedPlacesOf(scenery: Scenery, outsideLocalityAt?: LocalityFinder): NamedPlace[] {
  const ownLocalityAt = localityFinder(scenery);
  const localityAt: LocalityFinder = (position) =>
    ownLocalityAt(position) ?? outsideLocalityAt?.(position);
  const groups = new Map<string, Map<string | undefined, NamedPlace[]>>();
  for (let feature = 0; feature < scenery.featureCount; feature++) {
    const kind = PLACE_KINDS[scenery.kindOf(feature).layer];
    const name = kind && scenery.nameOf(feature);
    if (!kind || !name) continue;
    const { lat, lng } = middleOf(scenery, feature);
    const locality = reachOf(scenery, feature) ? undefined : localityAt({ lat, lng });
    const byLocality = groups.get(kind + name) ?? new Map<string | undefined, NamedPlace[]>();
    const pieces = byLocality.get(locality) ?? [];
    pieces.push({ name, kind, locality, lat, lng });
    groups.set(kind + name, byLocality.set(locality, pieces));
  }

  return [...groups.values()].flatMap((byLocality) => {
    const largestFirst = [...byLocality.values()].sort((a, b) => b.length - a.length);
    return withoutNeighbours(largestFirst.map(mostCentral));
  });
}

/** Leaves out each place that lies close to an earlier one. */
function withoutNeighbours(places: NamedPlace[]): NamedPlace[] {
  if (places.length === 1) return places;
  const index = indexOfPositions(places);
  return places.filter((place, at) =>
    index.itemsIn(bboxAround(place, SAME_PLACE_M)).every((other) => other >= at),
  );
}

function indexOfPositions(positions: LatLng[]): BoxIndex {
  const points = Int32Array.from(positions.flatMap(({ lat, lng }) => [toUnits(lat), toUnits(lng)]));
  return new BoxIndex(buildBoxIndex(points, positions.length, (item) => [item, item + 1]));
}

function reachOf(scenery: Scenery, feature: number): number {
  return REACH_M[scenery.kindOf(feature).class] ?? 0;
}

function localityFinder(scenery: Scenery): LocalityFinder {
  const localities: (LatLng & { name?: string; reachM: number })[] = [];
  for (let feature = 0; feature < scenery.featureCount; feature++) {
    const reachM = reachOf(scenery, feature);
    if (reachM)
      localities.push({ ...middleOf(scenery, feature), name: scenery.nameOf(feature), reachM });
  }
  if (localities.length === 0) return () => undefined;
  const index = indexOfPositions(localities);
  return (position) => {
    let nearest: string | undefined;
    let leastShare = 1;
    for (const item of index.itemsIn(bboxAround(position, LONGEST_REACH_M))) {
      const share = distanceM(position, localities[item]) / localities[item].reachM;
      if (share < leastShare) [nearest, leastShare] = [localities[item].name, share];
    }
    return nearest;
  };
}

function middleOf(scenery: Scenery, feature: number): LatLng {
  const [points] = scenery.partsOf(feature);
  const count = points.length / 2;
  if (scenery.kindOf(feature).shape === "line" && count > 2) return pointAt(points, count >> 1);
  const [west, south, east, north] = extentOf(points, 0, count);
  return { lat: (south + north) / 2 / UNITS_PER_DEGREE, lng: (west + east) / 2 / UNITS_PER_DEGREE };
}

function mostCentral(pieces: NamedPlace[]): NamedPlace {
  const mean = (axis: keyof LatLng): number =>
    pieces.reduce((sum, piece) => sum + piece[axis], 0) / pieces.length;
  const centre = { lat: mean("lat"), lng: mean("lng") };
  return pieces.reduce((best, piece) =>
    distanceM(piece, centre) < distanceM(best, centre) ? piece : best,
  );
}
