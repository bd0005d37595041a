import { distanceM } from "@/core/geo";
import type { Fix } from "../locator/locator";
import { passesNear, type Course, type Pass } from "./course";
import { accuracyOf, secondsBetween } from "./FixFilter";

/** One reading of where on the course the traveller is. */
interface Guess {
  alongM: number;
  /** How far it has gone backwards of late. */
  lostM: number;
  /** The last fix that bore it out. */
  fix: Fix;
  /** How badly it explains the fixes so far, in metres. */
  doubt: number;
}

export interface Match extends Pick<Guess, "alongM" | "lostM"> {
  /** False while the fixes lie elsewhere, and `alongM` is where the line was left. */
  isOnLine: boolean;
}

/** The doubt of a short cut, or of any other leap along the line. */
const LEAP = 80;
/** Of two leaps, the shorter is likelier. */
const LEAP_PER_M = 0.02;
const ASIDE_PER_M = 0.5;
const ASTRAY_PER_S = 25;
/** However far back someone went, turning round soon makes up for it. */
const MOST_LOST_M = 70;
/** So does some time away from the line. */
const LOST_FOR_S = 15;

function leastDoubted(guesses: Guess[]): Guess {
  return guesses.reduce((best, guess) => (guess.doubt < best.doubt ? guess : best));
}

function advance(guess: Guess, { alongM, awayM }: Pass, fix: Fix): Guess {
  const gainM = alongM - guess.alongM;
  const misfit = Math.abs(gainM - distanceM(guess.fix, fix));
  const leap = LEAP + LEAP_PER_M * Math.abs(gainM);
  const aside = ASIDE_PER_M * Math.max(0, awayM - accuracyOf(fix));
  const isUnbroken = misfit < leap && secondsBetween(guess.fix, fix) <= LOST_FOR_S;
  return {
    alongM,
    lostM: isUnbroken ? Math.min(MOST_LOST_M, Math.max(0, guess.lostM - gainM)) : 0,
    fix,
    doubt: guess.doubt + Math.min(misfit, leap) + aside,
  };
}

/**
 * Places fixes on a course by Viterbi's method. The nearest point would not do, as both passes of a
 * path walked twice are equally near: only one of them moves forwards as the traveller does.
 */
export class CourseMatcher {
  private guesses: Guess[] = [];

  constructor(private readonly course: Course) {}

  match(fix: Fix, elapsedS: number, corridorM: number): Match {
    const { guesses } = this;
    const earlier = guesses.length > 0 ? guesses : [{ alongM: 0, lostM: 0, fix, doubt: 0 }];
    this.guesses = passesNear(this.course, fix, corridorM).map((pass) =>
      leastDoubted(earlier.map((guess) => advance(guess, pass, fix))),
    );
    if (guesses.length > 0) {
      const held = leastDoubted(guesses);
      this.guesses.push({ ...held, doubt: held.doubt + ASTRAY_PER_S * Math.max(1, elapsedS) });
    }
    if (this.guesses.length === 0) return { alongM: 0, lostM: 0, isOnLine: false };
    const best = leastDoubted(this.guesses);
    return { alongM: best.alongM, lostM: best.lostM, isOnLine: best.fix === fix };
  }
}
