/** More than any path costs, yet two of them add up within 32 bits. */
export const UNREACHABLE = 2 ** 30 - 1;

/** A directed graph as columns with one row per arc. Costs are positive. */
export interface Graph {
  vertexCount: number;
  tails: Int32Array;
  heads: Int32Array;
  costs: Int32Array;
  /** What an arc stands for to the caller. A path is given back as these. */
  labels: Int32Array;
}

/** Vertex `v` has the arcs from `first[v]` up to `first[v + 1]`, all to vertices above it. */
export interface UpwardArcs {
  first: Int32Array;
  /** Per arc, the vertex at its upper end and then its cost. */
  pairs: Int32Array;
  piece: Int32Array;
}

/**
 * A contraction hierarchy: vertices numbered by importance, with shortcuts added so that some
 * cheapest path between any two first only climbs and then only descends.
 *
 * What an arc stands for is a piece. A negative piece is `~label` of an original arc. Any other
 * piece `p` is a shortcut, made of the pieces `halves[2p]` and `halves[2p + 1]`.
 */
export interface Hierarchy {
  leaving: UpwardArcs;
  arriving: UpwardArcs;
  halves: Int32Array;
}

/** The labels of the original arcs that consecutive pieces stand for. */
export function unpack({ halves }: Hierarchy, pieces: number[]): number[] {
  const labels: number[] = [];
  const waiting = pieces.toReversed();
  for (let piece = waiting.pop(); piece !== undefined; piece = waiting.pop()) {
    for (; piece >= 0; piece = halves[2 * piece] as number) waiting.push(halves[2 * piece + 1]);
    labels.push(~piece);
  }
  return labels;
}
