import { MinHeap } from "../packed/MinHeap";
import { intList } from "../packed/NumberList";
import { UNREACHABLE, type UpwardArcs } from "./hierarchy";

/** A vertex at which a search starts, with the cost already spent. */
export interface Seed {
  vertex: number;
  cost: number;
}

/** A visit is four consecutive numbers, at these offsets. */
export const VERTEX = 0;
export const COST = 1;
/** The offset of the visit before, or `~index` of the seed for a first one. */
export const PARENT = 2;
/** The piece that leads here from the visit before. */
export const PIECE = 3;
export const VISIT_SIZE = 4;

/** Search `s` made the visits from `first[s]` up to `first[s + 1]`. */
export interface SearchTrees {
  first: number[];
  visits: Int32Array;
}

// Searches never overlap, so all hierarchies share one workspace, grown to fit the largest.
const queue = new MinHeap();
const visits = intList();
let reachCost = new Int32Array();
/** Per vertex reached, its parent and the arc from there. */
let reachedBy = new Int32Array();
const reached = intList();

/** Runs one upward search for each set of seeds. `opposite` holds the arcs of the other side. */
export function climb(arcs: UpwardArcs, opposite: UpwardArcs, seedSets: Seed[][]): SearchTrees {
  const vertexCount = arcs.first.length - 1;
  if (reachCost.length < vertexCount) {
    reachCost = new Int32Array(vertexCount).fill(UNREACHABLE);
    reachedBy = new Int32Array(2 * vertexCount);
  }
  visits.length = 0;
  const first = [0];
  for (const seeds of seedSets) {
    seeds.forEach(({ vertex, cost }, index) => {
      if (cost < reachCost[vertex]) reach(vertex, cost, ~index, 0);
    });
    visitAll(arcs, opposite, reachCost);
    for (let index = 0; index < reached.length; index++) {
      reachCost[reached.values[index]] = UNREACHABLE;
    }
    reached.length = 0;
    first.push(visits.length);
  }
  return { first, visits: visits.toArray() };
}

function reach(vertex: number, cost: number, parent: number, arc: number): void {
  if (reachCost[vertex] === UNREACHABLE) reached.push(vertex);
  reachCost[vertex] = cost;
  reachedBy[2 * vertex] = parent;
  reachedBy[2 * vertex + 1] = arc;
  queue.push(vertex, cost);
}

function visitAll(arcs: UpwardArcs, opposite: UpwardArcs, costs: Int32Array): void {
  const { first, pairs, piece } = arcs;
  while (queue.size > 0) {
    const cost = queue.lowestPriority;
    const vertex = queue.pop();
    if (cost > costs[vertex] || isCheaperFromAbove(vertex, opposite, costs)) continue;
    const visit = visits.extend(VISIT_SIZE);
    const parent = reachedBy[2 * vertex];
    visits.values[visit + VERTEX] = vertex;
    visits.values[visit + COST] = cost;
    visits.values[visit + PARENT] = parent;
    if (parent >= 0) visits.values[visit + PIECE] = piece[reachedBy[2 * vertex + 1]];
    for (let arc = first[vertex], end = first[vertex + 1]; arc < end; arc++) {
      const head = pairs[2 * arc];
      const headCost = cost + pairs[2 * arc + 1];
      if (headCost < costs[head]) reach(head, headCost, visit, arc);
    }
  }
}

/** If so, no cheapest path climbs through this vertex, and the search need not either. */
function isCheaperFromAbove(vertex: number, opposite: UpwardArcs, costs: Int32Array): boolean {
  const { first, pairs } = opposite;
  const cost = costs[vertex];
  for (let at = 2 * first[vertex], end = 2 * first[vertex + 1]; at < end; at += 2) {
    if (costs[pairs[at]] + pairs[at + 1] < cost) return true;
  }
  return false;
}
