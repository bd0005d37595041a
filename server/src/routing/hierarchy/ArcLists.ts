import { intList } from "../packed/NumberList";
import { UNREACHABLE } from "./hierarchy";

/** An arc is four consecutive numbers, at these offsets. `HOPS` counts its original arcs. */
export const OTHER = 0;
export const COST = 1;
export const PIECE = 2;
export const HOPS = 3;
export const ARC_SIZE = 4;

/** Each vertex's arcs on one side, in lists that change as the graph is contracted. */
export class ArcLists {
  /** The arcs of vertex `v` lie in `pool.values` from `start[v]` up to `end[v]`. */
  readonly start: Int32Array;
  readonly end: Int32Array;
  readonly pool = intList();
  private readonly limit: Int32Array;

  /** `owners` names a vertex once for each arc that it will begin with. */
  constructor(vertexCount: number, owners: Int32Array) {
    const room = new Int32Array(vertexCount);
    for (let arc = 0; arc < owners.length; arc++) room[owners[arc]] += ARC_SIZE;
    this.start = room.map((size) => this.pool.extend(size));
    this.end = this.start.slice();
    this.limit = this.start.map((start, vertex) => start + room[vertex]);
  }

  countOf(vertex: number): number {
    return (this.end[vertex] - this.start[vertex]) / ARC_SIZE;
  }

  hopsOf(vertex: number): number {
    let hops = 0;
    for (let arc = this.start[vertex]; arc < this.end[vertex]; arc += ARC_SIZE) {
      hops += this.pool.values[arc + HOPS];
    }
    return hops;
  }

  leastCostBut(vertex: number, excluded: number): number {
    const { values } = this.pool;
    let least = UNREACHABLE;
    for (let arc = this.start[vertex]; arc < this.end[vertex]; arc += ARC_SIZE) {
      if (values[arc + OTHER] !== excluded) least = Math.min(least, values[arc + COST]);
    }
    return least;
  }

  /** Of several arcs between the same two vertices, only the cheapest is kept. */
  add(vertex: number, other: number, cost: number, piece: number, hops: number): void {
    let arc = this.find(vertex, other);
    if (arc < 0) arc = this.append(vertex);
    else if (this.pool.values[arc + COST] <= cost) return;
    const { values } = this.pool;
    values[arc + OTHER] = other;
    values[arc + COST] = cost;
    values[arc + PIECE] = piece;
    values[arc + HOPS] = hops;
  }

  remove(vertex: number, other: number): void {
    const { values } = this.pool;
    const arc = this.find(vertex, other);
    const last = (this.end[vertex] -= ARC_SIZE);
    for (let field = 0; field < ARC_SIZE; field++) values[arc + field] = values[last + field];
  }

  private find(vertex: number, other: number): number {
    const { values } = this.pool;
    for (let arc = this.start[vertex]; arc < this.end[vertex]; arc += ARC_SIZE) {
      if (values[arc + OTHER] === other) return arc;
    }
    return -1;
  }

  private append(vertex: number): number {
    const { start, end, limit, pool } = this;
    if (end[vertex] === limit[vertex]) {
      const used = end[vertex] - start[vertex];
      const moved = pool.extend(2 * used + ARC_SIZE);
      pool.values.copyWithin(moved, start[vertex], end[vertex]);
      start[vertex] = moved;
      end[vertex] = moved + used;
      limit[vertex] = pool.length;
    }
    end[vertex] += ARC_SIZE;
    return end[vertex] - ARC_SIZE;
  }
}
