/** Pairs of latitude and longitude, in the units of `Points`. A ring ends where it starts. */
export type Outline = ArrayLike<number>;

/** Joins ways, given as nodes, end to end into closed rings. What does not close is left out. */
export function joinIntoRings(ways: number[][]): number[][] {
  const unused = new Set(ways.filter((way) => way.length > 1));
  const waysByEnd = new Map<number, number[][]>();
  for (const way of unused) {
    for (const end of [way[0], way[way.length - 1]]) {
      waysByEnd.set(end, [...(waysByEnd.get(end) ?? []), way]);
    }
  }

  const rings: number[][] = [];
  for (const first of unused) {
    const ring = [first[0]];
    for (let way: number[] | undefined = first; way;) {
      unused.delete(way);
      const onward = way[0] === ring.at(-1) ? way : way.toReversed();
      for (const node of onward.slice(1)) ring.push(node);
      if (ring[0] === ring.at(-1)) break;
      way = waysByEnd.get(ring[ring.length - 1])?.find((other) => unused.has(other));
    }
    if (ring[0] === ring.at(-1)) rings.push(ring);
  }
  return rings;
}

/** Positive for a ring that runs anticlockwise. */
export function signedArea(ring: Outline): number {
  let twice = 0;
  for (let at = 2; at < ring.length; at += 2) {
    twice += (ring[at - 1] + ring[at + 1] - 2 * ring[1]) * (ring[at] - ring[at - 2]);
  }
  return twice / 2;
}

export function ringContains(ring: Outline, lat: number, lng: number): boolean {
  let isInside = false;
  for (let at = 2; at < ring.length; at += 2) {
    if (ring[at - 2] > lat === ring[at] > lat) continue;
    const share = (lat - ring[at - 2]) / (ring[at] - ring[at - 2]);
    if (lng < ring[at - 1] + share * (ring[at + 1] - ring[at - 1])) isInside = !isInside;
  }
  return isInside;
}
