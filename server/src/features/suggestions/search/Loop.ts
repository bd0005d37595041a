import { PLANT_SCORE, type LoopProblem } from "./loopProblem";

/** A loop that is being changed, with its time and score kept up to date. */
export class Loop {
  /** The start, the stops, and the start again. */
  readonly places = [0, 0];
  totalS = 0;
  score = 0;
  /** How many legs have been weighed, as a measure of work that is the same on every machine. */
  steps = 0;
  /** Where the place last given to `addedS` fits best. */
  bestPosition = 1;
  private readonly plantCounts: Uint8Array;
  private readonly rivalCounts: Uint8Array;

  constructor(private readonly problem: LoopProblem) {
    this.plantCounts = new Uint8Array(problem.size);
    this.rivalCounts = new Uint8Array(problem.size);
  }

  get stopCount(): number {
    return this.places.length - 2;
  }

  stops(): number[] {
    return this.places.slice(1, -1);
  }

  admits(place: number): boolean {
    return this.rivalCounts[place] === 0;
  }

  gainOf(place: number): number {
    const { scores, plants } = this.problem;
    return scores[place] + (this.plantCounts[plants[place]] === 0 ? PLANT_SCORE : 0);
  }

  /** The least time that a further stop adds. */
  addedS(place: number): number {
    const { places } = this;
    let leastS = Infinity;
    for (let position = 1; position < places.length; position++) {
      const detourS = this.detourS(places[position - 1], place, places[position]);
      if (detourS >= leastS) continue;
      leastS = detourS;
      this.bestPosition = position;
    }
    this.steps += places.length;
    return leastS;
  }

  insert(place: number, position: number): void {
    const { places, problem } = this;
    this.totalS += this.detourS(places[position - 1], place, places[position]);
    this.score += this.gainOf(place);
    this.plantCounts[problem.plants[place]]++;
    for (const rival of problem.rivals[place]) this.rivalCounts[rival]++;
    places.splice(position, 0, place);
  }

  removeAt(position: number): void {
    const { places, problem } = this;
    const [place] = places.splice(position, 1);
    for (const rival of problem.rivals[place]) this.rivalCounts[rival]--;
    this.plantCounts[problem.plants[place]]--;
    this.score -= this.gainOf(place);
    this.totalS -= this.detourS(places[position - 1], place, places[position]);
  }

  reset(stops: readonly number[]): void {
    while (this.stopCount > 0) this.removeAt(this.stopCount);
    for (const place of stops) this.insert(place, this.stopCount + 1);
  }

  /** Reorders the stops until neither moving one nor turning a stretch round saves time. */
  shorten(): void {
    for (let beforeS = Infinity; this.totalS < beforeS;) {
      beforeS = this.totalS;
      for (let position = 1; position <= this.stopCount; position++) {
        this.moveIfQuicker(position);
        this.reverseIfQuicker(position);
      }
      this.steps += 2 * this.stopCount ** 2;
    }
  }

  private moveIfQuicker(position: number): void {
    const { places } = this;
    const place = places[position];
    const savedS = this.detourS(places[position - 1], place, places[position + 1]);
    for (let gap = 1; gap < places.length; gap++) {
      if (gap === position || gap === position + 1) continue;
      const addedS = this.detourS(places[gap - 1], place, places[gap]);
      if (addedS >= savedS) continue;
      this.removeAt(position);
      return this.insert(place, gap > position ? gap - 1 : gap);
    }
  }

  private reverseIfQuicker(first: number): void {
    const { places } = this;
    const [before, head] = [places[first - 1], places[first]];
    // Hills and one-way streets make the way back differ from the way there.
    let withinS = 0;
    for (let last = first + 1; last <= this.stopCount; last++) {
      const tail = places[last];
      const after = places[last + 1];
      withinS += this.legS(tail, places[last - 1]) - this.legS(places[last - 1], tail);
      const newEndsS = this.legS(before, tail) + this.legS(head, after);
      const changeS = withinS + newEndsS - this.legS(before, head) - this.legS(tail, after);
      if (changeS >= 0) continue;
      places.splice(first, last - first + 1, ...places.slice(first, last + 1).reverse());
      this.totalS += changeS;
      return;
    }
  }

  private legS(from: number, to: number): number {
    return this.problem.seconds[from * this.problem.size + to];
  }

  private detourS(from: number, via: number, to: number): number {
    return this.legS(from, via) + this.legS(via, to) - this.legS(from, to);
  }
}
