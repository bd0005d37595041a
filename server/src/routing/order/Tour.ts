import type { Random } from "./seededRandom";

/** A closed tour of up to 31 places that improves itself by local changes. Place 0 comes first. */
export class Tour {
  /** The places in order, with place 0 again at the end. */
  readonly places: Int32Array;
  cost = 0;
  private readonly positionOf: Int32Array;
  /** The cost of the leg that ends at each position. */
  private readonly legCost: Int32Array;
  /** How much more the tour up to each position costs when travelled backwards. */
  private readonly extraBackwards: Int32Array;
  /** Per place, a row of all other places from the nearest to the farthest. */
  private readonly nearest: Int32Array;
  private readonly spare: Int32Array;
  /** A bit for each place whose surroundings have changed since it was last looked at. */
  private unsettled = 0;

  constructor(
    private readonly costs: Int32Array,
    private readonly size: number,
  ) {
    this.places = new Int32Array(size + 1).map((_, position) => position % size);
    this.positionOf = new Int32Array(size);
    this.legCost = new Int32Array(size + 1);
    this.extraBackwards = new Int32Array(size + 1);
    this.spare = new Int32Array(size);
    this.nearest = sortNeighbours(costs, size);
    this.measureFrom(1);
  }

  /** Goes back to an order that was already as good as local changes could make it. */
  restore(places: Int32Array): void {
    this.places.set(places);
    this.measureFrom(1);
  }

  /** Starts afresh, around `scattered` places in a random order. */
  rebuild(scattered: number, random: Random): void {
    for (let position = 1; position <= scattered; position++)
      this.places[position] = this.drawFrom(position, random);
    this.insertFrom(scattered + 1, random);
    this.unsettled = (1 << this.size) - 1;
    this.measureFrom(1);
  }

  /** Takes out `count` places in a row, going on past the end if need be, and puts them back afresh. */
  rebuildStretch(first: number, count: number, random: Random): void {
    const { places, spare, size, positionOf } = this;
    let kept = 1;
    let taken = 0;
    for (let position = 1; position < size; position++) {
      const offset = position < first ? position - first + size - 1 : position - first;
      if (offset < count) spare[taken++] = places[position];
      else places[kept++] = places[position];
    }
    for (let index = 0; index < taken; index++) places[kept + index] = spare[index];
    this.insertFrom(kept, random);
    for (let cut = 1; cut <= size; cut++) {
      const wasNext = (positionOf[places[cut]] || size) === positionOf[places[cut - 1]] + 1;
      if (!wasNext) this.unsettleAt(cut);
    }
    this.measureFrom(1);
  }

  /** Exchanges the stretches `[first, middle)` and `[middle, end)`. */
  swap(first: number, middle: number, end: number): void {
    const { places, spare } = this;
    this.unsettleAt(first);
    this.unsettleAt(middle);
    this.unsettleAt(end);
    for (let from = first; from < middle; from++) spare[from] = places[from];
    let to = first;
    for (let from = middle; from < end; from++) places[to++] = places[from];
    for (let from = first; from < middle; from++) places[to++] = spare[from];
    this.measureFrom(first);
  }

  /** Turns the stretch `[first, end)` around. */
  reverse(first: number, end: number): void {
    const { places } = this;
    this.unsettleAt(first);
    this.unsettleAt(end);
    for (let low = first, high = end - 1; low < high; low++, high--) {
      const place = places[low];
      places[low] = places[high];
      places[high] = place;
    }
    this.measureFrom(first);
  }

  /** Applies improving changes until none is left, or the cost is one known to be a dead end. */
  descend(deadEndCost?: number): void {
    while (this.unsettled !== 0 && this.cost !== deadEndCost) {
      const place = 31 - Math.clz32(this.unsettled);
      this.unsettled ^= 1 << place;
      if (!this.improveBySwap(place)) this.improveByReversal(place);
    }
    this.unsettled = 0;
  }

  /** Takes one of the places from that position on, and leaves the position free. */
  private drawFrom(position: number, random: Random): number {
    const { places, size } = this;
    const drawn = position + Math.floor(random() * (size - position));
    const place = places[drawn];
    places[drawn] = places[position];
    return place;
  }

  /** Takes the places from that position on in a random order, and puts each where it adds the least. */
  private insertFrom(first: number, random: Random): void {
    const { costs, places, size } = this;
    for (let placed = first; placed < size; placed++) {
      const place = this.drawFrom(placed, random);
      places[placed] = 0;
      let bestCut = 1;
      let leastAdded = costs[place] + costs[place * size + places[1]] - costs[places[1]];
      for (let cut = 2; cut <= placed; cut++) {
        const row = places[cut - 1] * size;
        const added =
          costs[row + place] + costs[place * size + places[cut]] - costs[row + places[cut]];
        // All bits are set if it adds less. A branch here would be guessed wrong too often.
        const isLess = (added - leastAdded) >> 31;
        leastAdded ^= (leastAdded ^ added) & isLess;
        bestCut ^= (bestCut ^ cut) & isLess;
      }
      for (let position = placed; position > bestCut; position--)
        places[position] = places[position - 1];
      places[bestCut] = place;
    }
  }

  /** Gives `a` a nearer successor, whose old predecessor `b` then takes that of some `c`. */
  private improveBySwap(a: number): boolean {
    const { costs, size, places, positionOf, nearest, legCost } = this;
    const cutA = positionOf[a] + 1;
    const afterA = places[cutA];
    for (let near = a * size; ; near++) {
      const gainAtA = legCost[cutA] - costs[a * size + nearest[near]];
      if (gainAtA <= 0) return false;
      const cutB = positionOf[nearest[near]] || size;
      const rowB = places[cutB - 1] * size;
      const budget = gainAtA + legCost[cutB];
      let c = places[cutB];
      for (let cutC = cutB + 1; c !== a; cutC++) {
        if (cutC > size) cutC = 1;
        const afterC = places[cutC];
        if (costs[rowB + afterC] + costs[c * size + afterA] < budget + legCost[cutC]) {
          const first = Math.min(cutA, cutB, cutC);
          const last = Math.max(cutA, cutB, cutC);
          this.swap(first, cutA + cutB + cutC - first - last, last);
          return true;
        }
        c = afterC;
      }
    }
  }

  /** Turns around whichever stretch gains the most, of those that begin or end just after `a`. */
  private improveByReversal(a: number): void {
    const { costs, size, places, legCost, extraBackwards } = this;
    const cutA = this.positionOf[a] + 1;
    const afterA = places[cutA];
    const extraAtA = extraBackwards[cutA - 1];
    const extraAfterA = extraBackwards[cutA];
    let bestCut = cutA;
    let least = legCost[cutA];
    for (let cut = 1; cut < cutA - 1; cut++) {
      const added = costs[places[cut - 1] * size + a] + costs[places[cut] * size + afterA];
      const cost = added - legCost[cut] + extraAtA - extraBackwards[cut];
      if (cost >= least) continue;
      least = cost;
      bestCut = cut;
    }
    for (let cut = cutA + 2; cut <= size; cut++) {
      const added = costs[a * size + places[cut - 1]] + costs[afterA * size + places[cut]];
      const cost = added - legCost[cut] + extraBackwards[cut - 1] - extraAfterA;
      if (cost >= least) continue;
      least = cost;
      bestCut = cut;
    }
    if (bestCut !== cutA) this.reverse(Math.min(cutA, bestCut), Math.max(cutA, bestCut));
  }

  private unsettleAt(cut: number): void {
    this.unsettled |= (1 << this.places[cut - 1]) | (1 << this.places[cut]);
  }

  private measureFrom(first: number): void {
    const { costs, size, places, positionOf, legCost, extraBackwards } = this;
    let from = places[first - 1];
    let extra = extraBackwards[first - 1];
    let total = this.cost;
    for (let position = first; position <= size; position++) {
      const to = places[position];
      const cost = costs[from * size + to];
      total += cost - legCost[position];
      extra += costs[to * size + from] - cost;
      positionOf[from] = position - 1;
      legCost[position] = cost;
      extraBackwards[position] = extra;
      from = to;
    }
    this.cost = total;
  }
}

function sortNeighbours(costs: Int32Array, size: number): Int32Array {
  const nearest = new Int32Array(size * size);
  for (let place = 0, row = 0; place < size; place++, row += size) {
    for (let other = 0, end = row; other < size; other++) {
      if (other === place) continue;
      let at = end++;
      for (; at > row && costs[row + nearest[at - 1]] > costs[row + other]; at--) {
        nearest[at] = nearest[at - 1];
      }
      nearest[at] = other;
    }
  }
  return nearest;
}
