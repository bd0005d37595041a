import { MinHeap } from "../packed/MinHeap";
import { intList, type IntList } from "../packed/NumberList";
import { UNREACHABLE, type Hierarchy, type Side } from "./hierarchy";

/** A vertex at which a search starts, with the cost already spent. */
export interface Seed {
  vertex: number;
  cost: number;
  /** The part of that cost which is a penalty. */
  penalty?: number;
}

/** A visit is four consecutive numbers, at these offsets. */
export const VERTEX = 0;
export const COST = 1;
/** The offset of the visit before, or `~index` of the seed for a first one. */
export const PARENT = 2;
/** The arc that leads here from the visit before. */
export const ARC = 3;
export const VISIT_SIZE = 4;

/** Search `s` made the visits from `first[s]` up to `first[s + 1]`. */
export interface SearchTrees {
  first: number[];
  visits: Int32Array;
}

// Searches never overlap, so all hierarchies share one workspace, grown to fit the largest.
const queue = new MinHeap();
const visits = intList();
/** Visits that wait in the queue. Most are never made, because a cheaper one comes first. */
const offers = intList();
let leastOffers = new Int32Array();

/** Runs one upward search for each set of seeds, along the arcs of one side. */
export function climb(
  hierarchy: Hierarchy,
  side: Side,
  seedSets: Seed[][],
  maxCost: number,
): SearchTrees {
  const vertexCount = hierarchy.firstArc.length >> 1;
  if (leastOffers.length < vertexCount) leastOffers = new Int32Array(vertexCount).fill(UNREACHABLE);
  visits.length = 0;
  const first = [0];
  for (const seeds of seedSets) {
    seeds.forEach(({ vertex, cost }, index) => {
      if (cost < leastOffers[vertex]) offer(vertex, cost, ~index, 0);
    });
    visitAll(hierarchy, side, maxCost);
    for (let at = 0; at < offers.length; at += VISIT_SIZE) {
      leastOffers[offers.values[at + VERTEX]] = UNREACHABLE;
    }
    offers.length = 0;
    first.push(visits.length);
  }
  return { first, visits: visits.toArray() };
}

function record(list: IntList, vertex: number, cost: number, parent: number, arc: number): number {
  const at = list.extend(VISIT_SIZE);
  const { values } = list;
  values[at + VERTEX] = vertex;
  values[at + COST] = cost;
  values[at + PARENT] = parent;
  values[at + ARC] = arc;
  return at;
}

function offer(vertex: number, cost: number, parent: number, arc: number): void {
  leastOffers[vertex] = cost;
  queue.push(record(offers, vertex, cost, parent, arc), cost);
}

function visitAll(hierarchy: Hierarchy, side: Side, maxCost: number): void {
  const { firstArc, arcs } = hierarchy;
  const costs = leastOffers;
  while (queue.size > 0) {
    const at = queue.pop();
    const { values } = offers;
    const vertex = values[at + VERTEX];
    const cost = values[at + COST];
    if (cost > costs[vertex] || isCheaperFromAbove(hierarchy, vertex, side, costs)) continue;
    const visit = record(visits, vertex, cost, values[at + PARENT], values[at + ARC]);
    const list = 2 * vertex + side;
    for (let arc = firstArc[list], end = firstArc[list + 1]; arc < end; arc++) {
      const head = arcs[2 * arc];
      const headCost = cost + arcs[2 * arc + 1];
      if (headCost <= maxCost && headCost < costs[head]) offer(head, headCost, visit, arc);
    }
  }
}

/** If so, no cheapest path climbs through this vertex, and the search need not either. */
function isCheaperFromAbove(
  { firstArc, arcs }: Hierarchy,
  vertex: number,
  side: Side,
  costs: Int32Array,
): boolean {
  const cost = costs[vertex];
  const opposite = 2 * vertex + (1 - side);
  for (let at = 2 * firstArc[opposite], end = 2 * firstArc[opposite + 1]; at < end; at += 2) {
    if (costs[arcs[at]] + arcs[at + 1] < cost) return true;
  }
  return false;
}
