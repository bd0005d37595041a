/** A copy of the list with the item at `from` moved to `to`. */
export function withMove<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const moved = [...items];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

export function sum(numbers: readonly number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

/** The least and the greatest of at least one number, once a share is left out at each end. */
export function middleRange(numbers: readonly number[], shareLeftOut: number): [number, number] {
  const sorted = [...numbers].sort((a, b) => a - b);
  const leftOut = Math.floor(sorted.length * shareLeftOut);
  return [sorted[leftOut], sorted[sorted.length - 1 - leftOut]];
}

export function leastBy<Item>(items: Item[], measure: (item: Item) => number): Item | undefined {
  let least: { item?: Item; value: number } = { value: Infinity };
  for (const item of items) {
    const value = measure(item);
    if (value < least.value) least = { item, value };
  }
  return least.item;
}
