/** More than any path costs, yet two of them add up within 32 bits. */
export const UNREACHABLE = 0x3fff_ffff;

/** A directed graph as columns with one row per arc. Costs are positive. */
export interface Graph {
  vertexCount: number;
  tails: Int32Array;
  heads: Int32Array;
  costs: Int32Array;
  /** What an arc stands for to the caller. A path is given back as these. */
  labels: Int32Array;
}

/** The two sides of a vertex: the arcs that leave it, and those that arrive at it. */
export const LEAVING = 0;
export const ARRIVING = 1;
export type Side = typeof LEAVING | typeof ARRIVING;

/**
 * A contraction hierarchy: vertices numbered by importance, with shortcuts added so that some
 * cheapest path between any two first only climbs and then only descends.
 *
 * What an arc stands for is a piece. A negative piece is `~label` of an original arc. Any other
 * piece `p` is a shortcut, made of the pieces `halves[2p]` and `halves[2p + 1]`.
 */
export interface Hierarchy {
  /** The arcs on side `s` of vertex `v`, all with vertices above it, start at `firstArc[2v + s]`. */
  firstArc: Int32Array;
  /** Per arc, the vertex at its upper end and then its cost. */
  arcs: Int32Array;
  piece: Int32Array;
  halves: Int32Array;
}

/** The labels of the original arcs that consecutive arcs stand for. */
export function unpack(hierarchy: Hierarchy, arcs: number[]): number[] {
  const labels: number[] = [];
  const { halves } = hierarchy;
  const waiting = arcs.map((arc) => hierarchy.piece[arc]).reverse();
  for (let piece = waiting.pop(); piece !== undefined; piece = waiting.pop()) {
    for (; piece >= 0; piece = halves[2 * piece] as number) waiting.push(halves[2 * piece + 1]);
    labels.push(~piece);
  }
  return labels;
}

/** Per arc, the sum of some value over the labels that it stands for. */
export function sumOverArcs({ piece, halves }: Hierarchy, perLabel: Int32Array): Int32Array {
  const perShortcut = new Int32Array(halves.length / 2);
  const sumOf = (each: number): number => (each < 0 ? perLabel[~each] : perShortcut[each]);
  // A shortcut is always made after its halves.
  for (let at = 0; at < perShortcut.length; at++) {
    perShortcut[at] = sumOf(halves[2 * at]) + sumOf(halves[2 * at + 1]);
  }
  return piece.map(sumOf);
}
