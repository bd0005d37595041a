import { distanceM } from "@/core/geo";
import { SECOND_MS } from "@/core/time";
import type { Fix } from "../locator/locator";

const USUAL_ACCURACY_M = 10;
const WORST_ACCURACY_M = 60;
/** A jump that lasts this long is where the device really is. */
const LONGEST_JUMP_S = 6;

export const accuracyOf = (fix: Fix): number => fix.accuracyM ?? USUAL_ACCURACY_M;

export const isTooRough = (fix: Fix): boolean => accuracyOf(fix) > WORST_ACCURACY_M;

/** Whichever came first, since a clock can be set back. */
export function secondsBetween(one: Fix, other: Fix): number {
  return Math.abs(other.takenAtMs - one.takenAtMs) / SECOND_MS;
}

function isWithinReach(from: Fix, to: Fix, topSpeedMps: number): boolean {
  const slackM = accuracyOf(from) + accuracyOf(to);
  return distanceM(from, to) <= slackM + topSpeedMps * secondsBetween(from, to);
}

/** Tells the fixes to believe from those that are rough, or further off than anyone could have got. */
export class FixFilter {
  private believed: Fix | null = null;
  private firstDoubted: Fix | null = null;

  accepts(fix: Fix, topSpeedMps: number): boolean {
    if (isTooRough(fix)) return false;
    if (this.believed && !isWithinReach(this.believed, fix, topSpeedMps)) {
      this.firstDoubted ??= fix;
      if (secondsBetween(this.firstDoubted, fix) < LONGEST_JUMP_S) return false;
    }
    this.believed = fix;
    this.firstDoubted = null;
    return true;
  }
}
