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

/** A visit is four consecutive numbers, at these offsets. Unlike constants, the bundler inlines them. */
export enum Visit {
  Vertex,
  Cost,
  /** The offset of the visit before, or `~index` of the seed for a first one. */
  Parent,
  /** The arc that leads here from the visit before. */
  Arc,
  Size,
}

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
    for (let at = 0; at < offers.length; at += Visit.Size) {
      leastOffers[offers.values[at + Visit.Vertex]] = UNREACHABLE;
    }
    offers.length = 0;
    first.push(visits.length);
  }
  return { first, visits: visits.toArray() };
}

function record(list: IntList, vertex: number, cost: number, parent: number, arc: number): number {
  const at = list.extend(Visit.Size);
  const { values } = list;
  values[at + Visit.Vertex] = vertex;
  values[at + Visit.Cost] = cost;
  values[at + Visit.Parent] = parent;
  values[at + Visit.Arc] = arc;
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
    const vertex = values[at + Visit.Vertex];
    const cost = values[at + Visit.Cost];
    if (cost > costs[vertex] || isCheaperFromAbove(hierarchy, vertex, side, costs)) continue;
    const visit = record(visits, vertex, cost, values[at + Visit.Parent], values[at + Visit.Arc]);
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
