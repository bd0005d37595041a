/** Group `g` holds `members[first[g]]` up to, but not including, `members[first[g + 1]]`. */
export interface Grouping {
  first: Int32Array;
  members: Int32Array;
}

/** Groups the indexes of `keys` by the key they hold. */
export function groupByKey(keys: Int32Array, groupCount: number): Grouping {
  const first = new Int32Array(groupCount + 1);
  for (let index = 0; index < keys.length; index++) first[keys[index] + 1]++;
  for (let group = 0; group < groupCount; group++) first[group + 1] += first[group];
  const next = first.slice();
  const members = new Int32Array(keys.length);
  for (let index = 0; index < keys.length; index++) members[next[keys[index]]++] = index;
  return { first, members };
}

export function membersOf({ first, members }: Grouping, group: number): number[] {
  const found: number[] = [];
  for (let at = first[group]; at < first[group + 1]; at++) found.push(members[at]);
  return found;
}
