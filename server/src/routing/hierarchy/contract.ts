import { intList } from "../packed/NumberList";
import { ARC_SIZE, ArcLists, COST, HOPS, OTHER, PIECE } from "./ArcLists";
import { UNREACHABLE, type Graph, type Hierarchy } from "./hierarchy";
import { ShortcutFinder } from "./ShortcutFinder";

/** What makes a vertex important, and so late to be taken out. */
const WEIGHTS = { depth: 1000, arcs: 400, arcGrowth: 3000, hopGrowth: 3000 };
/** An order this near to the best costs searches nothing, and spares many assessments. */
const TOLERANCE = 2000;
/** A round takes its vertices in stored order, which keeps a large graph in the processor's cache. */
const IMPORTANCE_PER_ROUND = 1000;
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
  const rounds: number[][] = [];
  const postpone = (vertex: number, importance: number): number =>
    (rounds[Math.floor(importance / IMPORTANCE_PER_ROUND)] ??= []).push(vertex);
  for (let vertex = 0; vertex < vertexCount; vertex++) postpone(vertex, remaining.assess(vertex));

  const rankOf = new Int32Array(vertexCount);
  const byRank = new Int32Array(vertexCount);
  for (let round = 0, rank = 0; round < rounds.length; round++) {
    for (const vertex of Int32Array.from(rounds[round]?.splice(0) ?? []).sort()) {
      // Its neighbours may have gone since it was queued, so it is assessed afresh.
      const importance = remaining.assess(vertex);
      if (importance > round * IMPORTANCE_PER_ROUND + TOLERANCE) {
        postpone(vertex, importance);
        continue;
      }
      remaining.takeOutAssessed(vertex);
      rankOf[vertex] = rank;
      byRank[rank++] = vertex;
      if ((vertexCount - rank) % VERTICES_PER_REPORT === 0) onProgress?.(rank / vertexCount);
    }
  }

  return { hierarchy: toHierarchy(remaining, byRank, rankOf), rankOf };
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
    return Math.round(
      WEIGHTS.depth * this.depth[vertex] +
        WEIGHTS.arcs * arcsRemoved +
        (WEIGHTS.arcGrowth * (length / 2)) / (arcsRemoved || 1) +
        (WEIGHTS.hopGrowth * hopsAdded) / (hopsRemoved || 1),
    );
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

function toHierarchy(
  contracted: RemainingGraph,
  byRank: Int32Array,
  rankOf: Int32Array,
): Hierarchy {
  const [firstArc, arcs, piece] = [intList(), intList(), intList()];
  const sides = [contracted.leaving, contracted.arriving];
  for (const vertex of byRank) {
    for (const { start, end, pool } of sides) {
      firstArc.push(piece.length);
      for (let arc = start[vertex]; arc < end[vertex]; arc += ARC_SIZE) {
        arcs.push(rankOf[pool.values[arc + OTHER]]);
        arcs.push(pool.values[arc + COST]);
        piece.push(pool.values[arc + PIECE]);
      }
    }
  }
  firstArc.push(piece.length);
  return {
    firstArc: firstArc.toArray(),
    arcs: arcs.toArray(),
    piece: piece.toArray(),
    halves: contracted.halves.toArray(),
  };
}
