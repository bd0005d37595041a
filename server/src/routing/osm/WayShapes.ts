import { membersOf, type Grouping } from "../packed/grouping";
import type { IntList } from "../packed/NumberList";
import { toUnits, type Points } from "../packed/points";

const UNPLACED = -(2 ** 31);
export const NO_NODE = -1;

/** The nodes of the ways that were kept. Ways and nodes are numbered from 0. */
export class WayShapes {
  /** The position of each node. */
  readonly points: Points;
  private readonly sortedIds: Float64Array;
  private readonly wayNodes: Grouping;
  private lastFound = 0;

  /** Way `w` runs through `nodeIds[firstNode[w]]` up to `nodeIds[firstNode[w + 1]]`. */
  constructor(firstNode: Int32Array, nodeIds: Float64Array) {
    this.sortedIds = distinct(nodeIds);
    this.points = new Int32Array(2 * this.nodeCount).fill(UNPLACED);
    const members = new Int32Array(nodeIds.length);
    for (let at = 0; at < members.length; at++) members[at] = this.nodeWithId(nodeIds[at]);
    this.wayNodes = { first: firstNode, members };
  }

  get nodeCount(): number {
    return this.sortedIds.length;
  }

  nodeWithId(id: number): number {
    const { sortedIds } = this;
    // Ids mostly come in order, both in a file and along a way.
    if (sortedIds[this.lastFound + 1] === id) return ++this.lastFound;
    let [low, high] = [0, sortedIds.length - 1];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (sortedIds[middle] < id) low = middle + 1;
      else high = middle;
    }
    return sortedIds[low] === id ? (this.lastFound = low) : NO_NODE;
  }

  place(node: number, lat: number, lng: number): void {
    this.points[2 * node] = lat;
    this.points[2 * node + 1] = lng;
  }

  copyPosition(node: number, into: IntList): void {
    into.push(this.points[2 * node]);
    into.push(this.points[2 * node + 1]);
  }

  /** False for a node that lies beyond the extract's edge. */
  isPlaced(node: number): boolean {
    return this.points[2 * node] !== UNPLACED;
  }

  nodesOf(way: number): number[] {
    return membersOf(this.wayNodes, way);
  }

  /** The unbroken parts of a way: one, unless the extract's edge clips it. */
  runsOf(way: number): number[][] {
    const runs: number[][] = [[]];
    for (const node of this.nodesOf(way)) {
      const run = runs[runs.length - 1];
      if (!this.isPlaced(node)) runs.push([]);
      else if (run.length > 0 && this.spansDateLine(run[run.length - 1], node)) runs.push([node]);
      else if (node !== run.at(-1)) run.push(node);
    }
    return runs.filter((run) => run.length > 1);
  }

  /** Mappers split ways there. A segment that was not split would seem to circle the world. */
  private spansDateLine(from: number, to: number): boolean {
    return Math.abs(this.points[2 * from + 1] - this.points[2 * to + 1]) > toUnits(180);
  }
}

function distinct(ids: Float64Array): Float64Array {
  const sorted = ids.toSorted();
  let count = 0;
  for (let at = 0; at < sorted.length; at++) {
    if (count === 0 || sorted[at] !== sorted[count - 1]) sorted[count++] = sorted[at];
  }
  return sorted.slice(0, count);
}
