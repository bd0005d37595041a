import { secondsToCover } from "../network/costs";
import type { SlopeTimer } from "./profile";

/** Naismith's rule: an hour for each 600 m. */
const WALKING_S_PER_M_UP = 6;
/** Nobody feels a slighter slope, and most of it is the terrain's own error. */
const UNFELT_GRADE = 0.01;
/** Downhill is quickest at this grade. On steeper ground, one picks one's steps. */
const EASIEST_DESCENT = { grade: 0.08, savesSPerM: 0.8, costsSPerMBeyond: 2.5 };

/** A rider and bicycle of 90 kg at 100 W: 400 m an hour. */
const CYCLING_S_PER_M_UP = 9;
const PUSHING_KMH = 5;
/** Whatever keeps a rider below this on the flat, such as gravel, has them braking downhill. */
const GOOD_WAY_KMH = 15;
const ROLLING = { gainPerGrade: 18, mostOnGoodWays: 2, mostOtherwise: 1.3 };

export const walkingSeconds: SlopeTimer = (lengthM, riseM, kmh) => {
  const flatS = secondsToCover(lengthM, kmh);
  if (riseM >= 0) return flatS + WALKING_S_PER_M_UP * Math.max(0, riseM - UNFELT_GRADE * lengthM);
  const { grade, savesSPerM, costsSPerMBeyond } = EASIEST_DESCENT;
  const easyM = Math.min(-riseM, grade * lengthM);
  return flatS - savesSPerM * easyM + costsSPerMBeyond * (-riseM - easyM);
};

export const cyclingSeconds: SlopeTimer = (lengthM, riseM, kmh) => {
  if (kmh <= PUSHING_KMH) return walkingSeconds(lengthM, riseM, kmh);
  const flatS = secondsToCover(lengthM, kmh);
  // Drag falls away as a rider slows, so the two times add up to less than their sum.
  if (riseM >= 0) return Math.sqrt(flatS ** 2 + (CYCLING_S_PER_M_UP * riseM) ** 2);
  const most = kmh < GOOD_WAY_KMH ? ROLLING.mostOtherwise : ROLLING.mostOnGoodWays;
  return flatS / Math.min(most, 1 - (ROLLING.gainPerGrade * riseM) / lengthM);
};
