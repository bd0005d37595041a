/** A priority queue of integers. An item may be pushed again with a lower priority. */
export class MinHeap {
  size = 0;
  /** Pairs of priority and item. */
  private pairs = new Int32Array(512);

  get lowestPriority(): number {
    return this.pairs[0];
  }

  clear(): void {
    this.size = 0;
  }

  push(item: number, priority: number): void {
    if (this.size * 2 === this.pairs.length) this.grow();
    const { pairs } = this;
    let hole = this.size++;
    while (hole > 0) {
      const parent = (hole - 1) >> 1;
      if (pairs[2 * parent] <= priority) break;
      pairs[2 * hole] = pairs[2 * parent];
      pairs[2 * hole + 1] = pairs[2 * parent + 1];
      hole = parent;
    }
    pairs[2 * hole] = priority;
    pairs[2 * hole + 1] = item;
  }

  pop(): number {
    const { pairs } = this;
    const lowest = pairs[1];
    const size = --this.size;
    const priority = pairs[2 * size];
    let hole = 0;
    for (let child = 1; child < size; child = 2 * hole + 1) {
      // Past the last child lies the item being placed, which ends the loop if it is chosen.
      child += +(pairs[2 * child + 2] < pairs[2 * child]);
      if (pairs[2 * child] >= priority) break;
      pairs[2 * hole] = pairs[2 * child];
      pairs[2 * hole + 1] = pairs[2 * child + 1];
      hole = child;
    }
    pairs[2 * hole] = priority;
    pairs[2 * hole + 1] = pairs[2 * size + 1];
    return lowest;
  }

  private grow(): void {
    const larger = new Int32Array(this.pairs.length * 2);
    larger.set(this.pairs);
    this.pairs = larger;
  }
}
