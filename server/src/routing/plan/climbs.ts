import { PROFILE_PRECISION, type Leg } from "@/core/api/plans";
import { intList } from "../packed/NumberList";
import { encodePairs } from "./encodePairs";
import type { Track } from "./track";

/** A hump or dip of less than this is within the terrain's error, and adds no climb. */
const LEAST_SWING_M = 5;
/** A profile leaves out the points that lie within about this much of a straight slope. */
const PROFILE_TOLERANCE_M = 1;
const PROFILE_UNITS_PER_M = 10 ** PROFILE_PRECISION;

type Climb = Pick<Leg, "ascentM" | "descentM" | "profile">;

const UNKNOWN: Climb = { ascentM: null, descentM: null, profile: null };

/** Pairs of distance and height, shared by all legs like their tracks. */
const corners = intList();

export function climbOf(track: Track): Climb {
  const { heightsM, count } = track;
  if (!heightsM || !findCorners(track, heightsM)) return UNKNOWN;
  // From rounded ends, so that the legs of a round trip climb exactly what they descend.
  const riseM = Math.round(heightsM[count - 1]) - Math.round(heightsM[0]);
  const ascentM = Math.max(0, riseM, Math.round(ascentOverCorners()));
  const profile = encodePairs(corners.values, corners.length / 2);
  return { ascentM, descentM: ascentM - riseM, profile };
}

/** Keeps a point where no one slope fits all those since the last. False if a height is unknown. */
function findCorners({ alongM, count }: Track, heightsM: Float64Array): boolean {
  function keep(point: number): void {
    corners.push(Math.round(alongM[point] * PROFILE_UNITS_PER_M));
    corners.push(Math.round(heightsM[point] * PROFILE_UNITS_PER_M));
  }
  corners.length = 0;
  keep(0);
  for (let point = 1, kept = 0, least = -Infinity, most = Infinity; point < count; point++) {
    const riseM = heightsM[point] - heightsM[kept];
    const runM = alongM[point] - alongM[kept];
    if (Number.isNaN(riseM)) return false;
    if (runM <= 0) continue;
    if (riseM < least * runM || riseM > most * runM) {
      // This point is looked at again, from the one before it.
      keep((kept = --point));
      least = -Infinity;
      most = Infinity;
    } else {
      least = Math.max(least, (riseM - PROFILE_TOLERANCE_M) / runM);
      most = Math.min(most, (riseM + PROFILE_TOLERANCE_M) / runM);
    }
  }
  keep(count - 1);
  return true;
}

function ascentOverCorners(): number {
  const { values, length } = corners;
  const leastSwing = LEAST_SWING_M * PROFILE_UNITS_PER_M;
  let ascent = 0;
  // The last top or bottom that counted, and the farthest that the way has gone from it since.
  let turn = values[1];
  let extreme = turn;
  for (let at = 3; at < length; at += 2) {
    const change = values[at] - extreme;
    const turnsBack = change * (extreme - turn) < 0;
    if (turnsBack && Math.abs(change) < leastSwing) continue;
    if (turnsBack && Math.abs(extreme - turn) >= leastSwing) {
      ascent += Math.max(0, extreme - turn);
      turn = extreme;
    }
    extreme = values[at];
  }
  return (ascent + Math.max(0, values[length - 1] - turn)) / PROFILE_UNITS_PER_M;
}
