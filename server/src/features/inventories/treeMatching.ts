import Flatbush from "flatbush";
import { distanceM, RADIANS_PER_DEGREE, EARTH_RADIUS_M, type LatLng } from "@/core/geo";
import { genusIdOf, isPlantUnder } from "@/core/plants/catalogue";
import { groupsBy } from "../../groupsBy";
import type { Newcomer, TreeMarks } from "./inventoryTrees";
import type { StoredTree } from "./storedTrees";

/** Two exports in different coordinate systems disagree by less. */
export const SAME_POINT_M = 0.15;
const SAME_TREE_M = 3;
const SAME_REF_M = 30;
/** These bound the work where thousands of trees share an id, or stand in one hedge. */
const MAX_CANDIDATES = 32;
const MAX_STANDS_SHIFTED = 200;

/** The stored trees of one plant on one point, and the rows that have been given to them. */
interface Stand {
  trees: StoredTree[];
  rows: TreeMarks[];
}

/** "Malus" this year may be "Malus domestica" the next. */
function isSamePlant(one: TreeMarks, other: TreeMarks): boolean {
  const [a, b] = [one.plantId ?? "", other.plantId ?? ""];
  return one.snackType === other.snackType && (isPlantUnder(a, b) || isPlantUnder(b, a));
}

function kindOf({ plantId, snackType }: TreeMarks): string {
  return `${genusIdOf(plantId ?? "")} ${snackType}`;
}

function pointOf({ lat, lng }: LatLng): string {
  return `${lat} ${lng}`;
}

function nearestFirst<Item>(
  row: TreeMarks,
  items: Item[],
  marksOf: (item: Item) => TreeMarks,
  withinM: number,
): Item[] {
  const apartM = (item: Item): number => distanceM(row, marksOf(item));
  return items
    .filter((item) => isSamePlant(row, marksOf(item)) && apartM(item) <= withinM)
    .sort((a, b) => apartM(a) - apartM(b));
}

/** Finds the items within `withinM` of a point, and perhaps a few more. There must be some. */
function neighbourFinder<Item>(
  items: Item[],
  positionOf: (item: Item) => LatLng,
  withinM: number,
): (point: LatLng) => Item[] {
  const index = new Flatbush(items.length);
  for (const { lat, lng } of items.map(positionOf)) index.add(lng, lat);
  index.finish();
  return ({ lat, lng }) => {
    const metresPerDegree =
      EARTH_RADIUS_M * RADIANS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
    return index
      .neighbors(lng, lat, MAX_CANDIDATES, withinM / metresPerDegree)
      .map((at) => items[at]);
  };
}

/** The nearest pairs first. A row that finds all taken has others move over, as when a whole hedge has shifted. */
function seatRows(rows: TreeMarks[], stands: Stand[], withinM: number): void {
  const marksOf = ({ trees }: Stand): TreeMarks => trees[0];
  const find = neighbourFinder(stands, marksOf, withinM);
  const choices = new Map(rows.map((row) => [row, nearestFirst(row, find(row), marksOf, withinM)]));

  function seat(row: TreeMarks, tried: Set<Stand>): boolean {
    const near = choices.get(row)!;
    if (near.find((stand) => stand.rows.length < stand.trees.length)?.rows.push(row)) return true;
    return near.some((stand) => {
      if (tried.has(stand) || tried.size >= MAX_STANDS_SHIFTED) return false;
      const hasMoved = seat(stand.rows[0], tried.add(stand));
      if (hasMoved) stand.rows[0] = row;
      return hasMoved;
    });
  }
  const byGap = [...choices]
    .flatMap(([row, [nearest]]) => (nearest ? { row, gapM: distanceM(row, nearest.trees[0]) } : []))
    .sort((a, b) => a.gapM - b.gapM);
  for (const { row } of byGap) seat(row, new Set());
}

function matchOneKind(
  living: TreeMarks[],
  struck: TreeMarks[],
  stored: StoredTree[],
  matches: Map<TreeMarks, StoredTree>,
): void {
  const free = new Set(stored);
  const unmatched = (rows: TreeMarks[]): TreeMarks[] => rows.filter((row) => !matches.has(row));
  function pair(row: TreeMarks, tree: StoredTree): void {
    matches.set(row, tree);
    free.delete(tree);
  }

  function pairByRef(withinM: number): void {
    const byRef = groupsBy(free, ({ ref }) => ref);
    byRef.delete(null);
    for (const row of unmatched(living.concat(struck))) {
      const namesakes = byRef.get(row.ref)?.slice(0, MAX_CANDIDATES) ?? [];
      const tree = nearestFirst(row, namesakes, (each) => each, withinM).find((each) =>
        free.has(each),
      );
      if (tree) pair(row, tree);
    }
  }

  function pairByPlace(rows: TreeMarks[], withinM: number): void {
    // A spot that is on the map comes before one that was taken off it.
    for (const isWithdrawn of [false, true]) {
      const waiting = unmatched(rows);
      if (waiting.length === 0) return;
      const points = groupsBy(
        [...free].filter(({ spot }) => !!spot.withdrawnFrom === isWithdrawn),
        (tree) => `${pointOf(tree)} ${tree.plantId}`,
      );
      const stands = [...points.values()].map((trees): Stand => ({ trees, rows: [] }));
      if (stands.length > 0) seatRows(waiting, stands, withinM);
      for (const stand of stands) stand.rows.forEach((row, at) => pair(row, stand.trees[at]));
    }
  }

  // An id is often a mere row number, so it never outweighs a tree that has not moved.
  for (const withinM of [SAME_POINT_M, SAME_TREE_M]) {
    pairByRef(withinM);
    pairByPlace(living, withinM);
  }
  pairByPlace(struck, SAME_POINT_M);
  pairByPlace(struck, SAME_TREE_M);
  pairByRef(SAME_REF_M);
}

/** Finds for each row the stored tree that it is, one to one. */
export function matchTrees(
  living: TreeMarks[],
  struck: TreeMarks[],
  stored: Iterable<StoredTree>,
): Map<TreeMarks, StoredTree> {
  const matches = new Map<TreeMarks, StoredTree>();
  const [livingByKind, struckByKind] = [living, struck].map((rows) => groupsBy(rows, kindOf));
  for (const [kind, trees] of groupsBy(stored, kindOf))
    matchOneKind(livingByKind.get(kind) ?? [], struckByKind.get(kind) ?? [], trees, matches);
  return matches;
}

/**
 * Those of the unmatched trees in whose place the file has a new one of another plant. Without an
 * id to say so, that takes a new edition of the list, and a point that nothing else shares.
 */
export function displacedTrees(
  unmatched: StoredTree[],
  matched: StoredTree[],
  newcomers: Newcomer[],
): StoredTree[] {
  if (unmatched.length === 0 || newcomers.length === 0) return [];
  const newNear = neighbourFinder(newcomers, (row) => row, SAME_TREE_M);
  const isNewEdition = matched.length > unmatched.length;
  const lonePoints = new Set(unmatched.map(pointOf));
  for (const tree of matched) lonePoints.delete(pointOf(tree));
  return unmatched.filter((tree) =>
    newNear(tree).some((row) =>
      tree.ref
        ? row.ref === tree.ref && distanceM(row, tree) <= SAME_TREE_M
        : isNewEdition && distanceM(row, tree) <= SAME_POINT_M && lonePoints.has(pointOf(tree)),
    ),
  );
}
