/** Twelve stops and a start. The work more than doubles with each further place. */
export const MAX_EXACT_PLACES = 13;

const NEVER = 0x3fff_ffff;

/** At `visited * size + last`: the least cost from place 0 through that set, ending at `last`. */
const least = new Int32Array(MAX_EXACT_PLACES << (MAX_EXACT_PLACES - 1));
const members = new Int32Array(MAX_EXACT_PLACES);

const bitOf = (place: number): number => 1 << (place - 1);

/** Held and Karp's dynamic programme over the sets of places visited, which are bit masks. */
export function exactTour(costs: Int32Array, size: number): number[] {
  const everyPlace = bitOf(size) - 1;
  for (let visited = 1; visited <= everyPlace; visited++) {
    const count = listMembers(visited);
    for (let index = 0; index < count; index++) {
      const last = members[index];
      const rowBefore = (visited ^ bitOf(last)) * size;
      // A place cannot come before itself, and this spares the inner loop from asking.
      least[rowBefore + last] = NEVER;
      let best = count === 1 ? costs[last] : NEVER;
      for (let other = 0; other < count; other++) {
        const before = members[other];
        const excess = least[rowBefore + before] + costs[before * size + last] - best;
        // Adds the excess only if it is negative. A branch here would be guessed wrong too often.
        best += excess & (excess >> 31);
      }
      least[visited * size + last] = best;
    }
  }

  const backwards: number[] = [];
  for (let visited = everyPlace, next = 0; visited > 0; visited ^= bitOf(next)) {
    const totalVia = (last: number): number =>
      least[visited * size + last] + costs[last * size + next];
    next = members
      .subarray(0, listMembers(visited))
      .reduce((best, last) => (totalVia(last) <= totalVia(best) ? last : best));
    backwards.push(next);
  }
  return [0, ...backwards.reverse()];
}

/** Puts a set's places into `members`, and returns how many there are. */
function listMembers(set: number): number {
  let count = 0;
  for (let rest = set; rest > 0; rest &= rest - 1) members[count++] = 32 - Math.clz32(rest & -rest);
  return count;
}
