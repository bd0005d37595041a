import { MIN_STOPS } from "@/core/api/routes";
import { seededRandom } from "../../../routing/order/seededRandom";
import { Loop } from "./Loop";
import { quickestPair, RIPE_SCORE, type LoopProblem } from "./loopProblem";

export interface LoopLimits {
  maxS: number;
  maxStops: number;
}

export interface FoundLoop {
  stops: number[];
  score: number;
  totalS: number;
}

const SEED = 1;
/** A loop that may have no more stops is not stretched beyond this, just to use up its time. */
const UNPADDED_S = 3600;
/** Added to a stop's time when weighing it: from "the detour decides" to "the gain decides". */
const PATIENCES_S = [-240, 0, 0, 1000, 1e9];
/** What a round costs besides the legs that it weighs. */
const STEPS_PER_ROUND = 500;
const ROUNDS_ASTRAY = 60;

/**
 * Looks for the loop of the highest score, by taking a loop partly apart and filling it again.
 * Work is counted and chance is seeded, so that the same problem always gives the same loop.
 */
export class LoopSearch {
  best: FoundLoop | null = null;
  private readonly loop: Loop;
  private readonly random = seededRandom(SEED);
  private kept: FoundLoop = { stops: [], score: 0, totalS: 0 };
  private fruitlessRounds = 0;

  constructor(
    private readonly problem: LoopProblem,
    private readonly limits: LoopLimits,
  ) {
    this.loop = new Loop(problem);
    const pair = quickestPair(problem);
    if (pair.totalS > limits.maxS) return;
    this.loop.reset(pair.stops);
    this.judge();
  }

  advance(steps: number): void {
    const { loop } = this;
    for (const end = loop.steps + steps; this.best && loop.steps < end;) {
      loop.steps += STEPS_PER_ROUND;
      this.dropSome();
      if (this.random() < 0.5) this.forceOneIn();
      this.fill(PATIENCES_S[this.roll(PATIENCES_S.length)]);
      this.judge();
    }
  }

  private roll(sides: number): number {
    return Math.floor(this.random() * sides);
  }

  /** Mostly a few stops and now and then all, either in a row or here and there. */
  private dropSome(): void {
    const { loop, random } = this;
    const isInARow = random() < 0.5;
    const first = this.roll(loop.stopCount);
    for (let left = Math.ceil(random() ** 2 * loop.stopCount); left > 0; left--) {
      const next = first < loop.stopCount ? first : 0;
      loop.removeAt(1 + (isInARow ? next : this.roll(loop.stopCount)));
    }
  }

  /** Leads to places that are worth the way only together, which `fill` would never begin on. */
  private forceOneIn(): void {
    const { loop, limits, problem } = this;
    const [one, another] = [1 + this.roll(problem.size - 1), 1 + this.roll(problem.size - 1)];
    const place = loop.admits(one) && loop.gainOf(one) > loop.gainOf(another) ? one : another;
    const aloneS = problem.seconds[place] + problem.seconds[place * problem.size];
    if (!loop.admits(place) || aloneS > limits.maxS || loop.stopCount >= limits.maxStops) return;
    loop.addedS(place);
    loop.insert(place, loop.bestPosition);
    while (loop.totalS > limits.maxS) {
      const position = 1 + this.roll(loop.stopCount);
      if (loop.places[position] !== place) loop.removeAt(position);
    }
  }

  private fill(patienceS: number): void {
    for (let beforeS = Infinity; this.loop.totalS < beforeS;) {
      while (this.addOne(patienceS));
      beforeS = this.loop.totalS;
      this.loop.shorten();
    }
  }

  /** Adds the stop that gains about the most for its time, if any fits. */
  private addOne(patienceS: number): boolean {
    const { loop, limits } = this;
    if (loop.stopCount >= limits.maxStops) return false;
    let [chosen, position, highest] = [0, 0, 0];
    for (let place = 1; place < this.problem.size; place++) {
      if (!loop.admits(place)) continue;
      const addedS = loop.addedS(place);
      if (loop.totalS + addedS > limits.maxS) continue;
      const blurredS = addedS * (1 + 0.3 * this.random());
      const merit = loop.gainOf(place) / Math.max(1, blurredS + patienceS);
      if (merit <= highest) continue;
      chosen = place;
      position = loop.bestPosition;
      highest = merit;
    }
    if (chosen > 0) loop.insert(chosen, position);
    return chosen > 0;
  }

  /** Notes a new best, and goes on from this loop or from an earlier one. */
  private judge(): void {
    const { loop, best } = this;
    const { score, totalS } = loop;
    const found = { stops: loop.stops(), score, totalS };
    const fits = loop.stopCount >= MIN_STOPS && totalS <= this.limits.maxS;
    if (fits && (!best || this.isBetter(found, best))) this.best = found;

    // A loss of stars is often borne, that of a plant seldom, and that of a ripe stop hardly ever.
    const bearableLoss = (2 * RIPE_SCORE) ** (this.random() ** 4);
    this.fruitlessRounds = fits && score > (best?.score ?? 0) ? 0 : this.fruitlessRounds + 1;
    if (best && this.fruitlessRounds % ROUNDS_ASTRAY === ROUNDS_ASTRAY - 1) this.kept = best;
    else if (fits && this.kept.score - score < bearableLoss) this.kept = found;
    if (this.kept !== found) loop.reset(this.kept.stops);
  }

  private isBetter(loop: FoundLoop, rival: FoundLoop): boolean {
    return loop.score === rival.score
      ? this.misfitS(loop) < this.misfitS(rival)
      : loop.score > rival.score;
  }

  private misfitS({ stops, totalS }: FoundLoop): number {
    const { maxS, maxStops } = this.limits;
    return Math.abs(totalS - (stops.length < maxStops ? maxS : Math.min(maxS, UNPADDED_S)));
  }
}
