import { MinHeap } from "../packed/MinHeap";
import { intList } from "../packed/NumberList";
import { ARC_SIZE, ArcLists, COST, HOPS, OTHER, PIECE } from "./ArcLists";
import { UNREACHABLE, type Graph, type Hierarchy, type UpwardArcs } from "./hierarchy";
import { ShortcutFinder } from "./ShortcutFinder";

const PRIORITY_SCALE = 1000;
const VERTICES_PER_REPORT = 4096;

export interface Contraction {
  hierarchy: Hierarchy;
  /** Per vertex of the graph, its number in the hierarchy. */
  rankOf: Int32Array;
}

/** Takes the vertices out one by one, least important first, bridging each with shortcuts. */
export function contract(graph: Graph, onProgress?: (share: number) => void): Contraction {
  const { vertexCount } = graph;
  const remaining = new RemainingGraph(graph);
  const queue = new MinHeap();
  for (let vertex = 0; vertex < vertexCount; vertex++) queue.push(vertex, remaining.assess(vertex));

  const rankOf = new Int32Array(vertexCount);
  const byRank = new Int32Array(vertexCount);
  for (let rank = 0; rank < vertexCount;) {
    const vertex = queue.pop();
    // Its neighbours may have gone since it was queued, so it is assessed afresh.
    const importance = remaining.assess(vertex);
    if (queue.size > 0 && importance > queue.lowestPriority) {
      queue.push(vertex, importance);
      continue;
    }
    remaining.takeOutAssessed(vertex);
    rankOf[vertex] = rank;
    byRank[rank++] = vertex;
    if ((vertexCount - rank) % VERTICES_PER_REPORT === 0) onProgress?.(rank / vertexCount);
  }

  const hierarchy = {
    leaving: toUpwardArcs(remaining.leaving, byRank, rankOf),
    arriving: toUpwardArcs(remaining.arriving, byRank, rankOf),
    halves: remaining.halves.toArray(),
  };
  return { hierarchy, rankOf };
}

/** A vertex that is taken out keeps its own lists, which are then its arcs in the hierarchy. */
class RemainingGraph {
  readonly leaving: ArcLists;
  readonly arriving: ArcLists;
  readonly halves = intList();
  private readonly depth: Int32Array;
  private readonly shortcuts: ShortcutFinder;

  constructor({ vertexCount, tails, heads, costs, labels }: Graph) {
    this.leaving = new ArcLists(vertexCount, tails);
    this.arriving = new ArcLists(vertexCount, heads);
    this.depth = new Int32Array(vertexCount);
    this.shortcuts = new ShortcutFinder(this.leaving, this.arriving);
    for (let arc = 0; arc < tails.length; arc++) {
      const isLoop = tails[arc] === heads[arc];
      if (!isLoop) this.connect(tails[arc], heads[arc], costs[arc], ~labels[arc], 1);
    }
  }

  /** A vertex matters the more, the more its going would add and the more has gone beneath it. */
  assess(vertex: number): number {
    const { leaving, arriving, shortcuts } = this;
    const ins = arriving.pool.values;
    const outs = leaving.pool.values;
    shortcuts.findFor(vertex);
    const { values: found, length } = shortcuts.found;
    let hopsAdded = 0;
    for (let at = 0; at < length; at += 2) {
      hopsAdded += ins[found[at] + HOPS] + outs[found[at + 1] + HOPS];
    }
    const arcsRemoved = arriving.countOf(vertex) + leaving.countOf(vertex);
    const hopsRemoved = arriving.hopsOf(vertex) + leaving.hopsOf(vertex);
    const growth = length === 0 ? 0 : length / 2 / arcsRemoved + hopsAdded / hopsRemoved;
    return Math.round(PRIORITY_SCALE * (this.depth[vertex] + 2 * growth));
  }

  takeOutAssessed(vertex: number): void {
    const { leaving, arriving, halves } = this;
    this.detach(vertex, leaving, arriving);
    this.detach(vertex, arriving, leaving);
    const { values: found, length } = this.shortcuts.found;
    const ins = arriving.pool.values;
    const outs = leaving.pool.values;
    for (let at = 0; at < length; at += 2) {
      const into = found[at];
      const out = found[at + 1];
      const cost = Math.min(UNREACHABLE, ins[into + COST] + outs[out + COST]);
      const hops = ins[into + HOPS] + outs[out + HOPS];
      this.connect(ins[into + OTHER], outs[out + OTHER], cost, halves.length / 2, hops);
      halves.push(ins[into + PIECE]);
      halves.push(outs[out + PIECE]);
    }
  }

  private connect(tail: number, head: number, cost: number, piece: number, hops: number): void {
    this.leaving.add(tail, head, cost, piece, hops);
    this.arriving.add(head, tail, cost, piece, hops);
  }

  private detach(vertex: number, own: ArcLists, theirs: ArcLists): void {
    for (let arc = own.start[vertex]; arc < own.end[vertex]; arc += ARC_SIZE) {
      const neighbour = own.pool.values[arc + OTHER];
      theirs.remove(neighbour, vertex);
      this.depth[neighbour] = Math.max(this.depth[neighbour], this.depth[vertex] + 1);
    }
  }
}

function toUpwardArcs(lists: ArcLists, byRank: Int32Array, rankOf: Int32Array): UpwardArcs {
  const first = new Int32Array(byRank.length + 1);
  byRank.forEach((vertex, rank) => (first[rank + 1] = first[rank] + lists.countOf(vertex)));
  const piece = new Int32Array(first[byRank.length]);
  const pairs = new Int32Array(2 * piece.length);
  const { values } = lists.pool;
  byRank.forEach((vertex, rank) => {
    let from = lists.start[vertex];
    for (let arc = first[rank]; arc < first[rank + 1]; arc++, from += ARC_SIZE) {
      pairs[2 * arc] = rankOf[values[from + OTHER]];
      pairs[2 * arc + 1] = values[from + COST];
      piece[arc] = values[from + PIECE];
    }
  });
  return { first, pairs, piece };
}
