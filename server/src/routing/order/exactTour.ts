/** Twelve stops and a start. The work more than doubles with each further place. */
export const MAX_EXACT_PLACES = 13;

/** At `visited * size + last`: the least cost from place 0 through that set and then to `last`. */
const workspace = new Int32Array(MAX_EXACT_PLACES << (MAX_EXACT_PLACES - 1));

const bitOf = (place: number): number => 1 << (place - 1);
const lowestIn = (set: number): number => 32 - Math.clz32(set & -set);

/** Held and Karp's dynamic programme over the sets of places visited, which are bit masks. */
export function exactTour(costs: Int32Array, size: number): number[] {
  const least = workspace;
  const everyPlace = bitOf(size) - 1;
  const [rows, costsSoFar] = [new Int32Array(size), new Int32Array(size)];
  least.set(costs.subarray(0, size));
  for (let visited = 1; visited < everyPlace; visited++) {
    let count = 0;
    for (let rest = visited; rest > 0; rest &= rest - 1, count++) {
      const last = lowestIn(rest);
      rows[count] = last * size;
      costsSoFar[count] = least[(visited ^ bitOf(last)) * size + last];
    }
    for (let rest = everyPlace ^ visited; rest > 0; rest &= rest - 1) {
      const next = lowestIn(rest);
      let best = costsSoFar[0] + costs[rows[0] + next];
      for (let index = 1; index < count; index++) {
        const excess = (costsSoFar[index] + costs[rows[index] + next] - best) | 0;
        // Adds the excess only if it is negative. A branch here would be guessed wrong too often.
        best = (best + (excess & (excess >> 31))) | 0;
      }
      least[visited * size + next] = best;
    }
  }

  const order = [0];
  for (let visited = everyPlace; visited > 0; visited ^= bitOf(order[0])) {
    const totalVia = (last: number): number =>
      least[(visited ^ bitOf(last)) * size + last] + costs[last * size + order[0]];
    let best = lowestIn(visited);
    for (let rest = visited; rest > 0; rest &= rest - 1) {
      if (totalVia(lowestIn(rest)) <= totalVia(best)) best = lowestIn(rest);
    }
    order.unshift(best);
  }
  return [0, ...order.slice(0, -1)];
}
