/** Nodes that move only up and down, tied by springs to each other and to heights of their own. */
export interface Springs {
  /** Spring `s` joins the nodes `ends[2s]` and `ends[2s + 1]`. */
  ends: Int32Array;
  stiffness: Float64Array;
  /** Per node: the stiffness that ties it to its own height, and that times the height. */
  hold: Float64Array;
  pull: Float64Array;
}

/** At rest, no node is left with more force than a metre of way that lies a few centimetres off. */
const REST_FORCE = 0.05;
const MAX_ROUNDS = 1000;

/** The height at which each node comes to rest, by conjugate gradients scaled by the diagonal. */
export function settle({ ends, stiffness, hold, pull }: Springs): Float64Array {
  const count = hold.length;
  const diagonal = hold.slice();
  ends.forEach((node, end) => (diagonal[node] += stiffness[end >> 1]));

  function resistance(moves: Float64Array, into: Float64Array): Float64Array {
    for (let node = 0; node < count; node++) into[node] = hold[node] * moves[node];
    for (let spring = 0; spring < stiffness.length; spring++) {
      const force = stiffness[spring] * (moves[ends[2 * spring]] - moves[ends[2 * spring + 1]]);
      into[ends[2 * spring]] += force;
      into[ends[2 * spring + 1]] -= force;
    }
    return into;
  }

  const heights = pull.map((each, node) => each / hold[node] || 0);
  const resisted = resistance(heights, new Float64Array(count));
  const forces = pull.map((each, node) => each - resisted[node]);
  const moves = new Float64Array(count);
  for (let round = 0, strainBefore = Infinity; round < MAX_ROUNDS; round++) {
    let [strain, greatest] = [0, 0];
    for (let node = 0; node < count; node++) {
      strain += (forces[node] * forces[node]) / diagonal[node];
      greatest = Math.max(greatest, Math.abs(forces[node]));
    }
    if (greatest < REST_FORCE) break;
    for (let node = 0; node < count; node++) {
      moves[node] = forces[node] / diagonal[node] + (strain / strainBefore) * moves[node];
    }
    resistance(moves, resisted);
    let work = 0;
    for (let node = 0; node < count; node++) work += moves[node] * resisted[node];
    for (let node = 0; node < count; node++) {
      heights[node] += (strain / work) * moves[node];
      forces[node] -= (strain / work) * resisted[node];
    }
    strainBefore = strain;
  }
  return heights;
}
