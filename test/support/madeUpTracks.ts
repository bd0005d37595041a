import type { Leg } from "@/core/api/plans";
import { distanceM, offsetBy, type LatLng } from "@/core/geo";
import { linesOf, pointsOf } from "@/core/legLines";
import type { TravelMode } from "@/core/travelModes";
import type { Dice } from "@/dev/town/Dice";
import { offsetOf } from "@/lib/guiding/bearings";
import type { Fix } from "@/lib/locator/locator";

export const SPEEDS_MPS = { walk: 1.3, cycle: 4.5, drive: 11 };

/** A position every so many metres along a line, and its end. */
export function pacedAlong(line: LatLng[], strideM: number): LatLng[] {
  const positions = [];
  let dueM = 0;
  for (const [index, to] of line.slice(1).entries()) {
    const { northM, eastM } = offsetOf(line[index], to);
    const lengthM = Math.hypot(northM, eastM);
    for (; dueM < lengthM; dueM += strideM)
      positions.push(offsetBy(line[index], (northM * dueM) / lengthM, (eastM * dueM) / lengthM));
    dueM -= lengthM;
  }
  return [...positions, line.at(-1)];
}

export const standing = (position: LatLng, count: number): LatLng[] => Array(count).fill(position);

/** Where someone is each second, who walks whatever is drawn dashed. */
export function travelling(leg: Leg, mode: TravelMode): LatLng[] {
  return linesOf(leg).flatMap(({ points, isDashed }) =>
    pacedAlong(points, SPEEDS_MPS[isDashed ? "walk" : mode]),
  );
}

const distanceTo = (points: LatLng[], position: LatLng) =>
  Math.min(...points.map((point) => distanceM(point, position)));

export const distanceToLeg = (position: LatLng, leg: Leg) =>
  distanceTo(pacedAlong(pointsOf(leg), 10), position);

/** The place so far from `fork` that is furthest from all of the leg. */
export function wrongEnd(leg: Leg, fork: LatLng, lengthM: number): LatLng {
  const line = pacedAlong(pointsOf(leg), 20);
  return Array.from({ length: 12 }, (_, hour) => (hour * Math.PI) / 6)
    .map((angle) => offsetBy(fork, lengthM * Math.cos(angle), lengthM * Math.sin(angle)))
    .map((end) => ({ end, awayM: distanceTo(line, end) }))
    .sort((a, b) => b.awayM - a.awayM)[0].end;
}

/**
 * A receiver under trees. Its error drifts by about 4 m each way, and now and then it is 60 to
 * 300 m out for up to three seconds, while claiming to be as accurate as ever.
 */
export function noisyReceiver(dice: Dice, { everyS = 1, jumpShare = 0.02 } = {}) {
  let [northM, eastM, seconds, jumpEndsS] = [0, 0, 0, 0];
  let jump = [0, 0];
  return (truth: LatLng): Fix => {
    seconds += everyS;
    northM = 0.9 * northM + dice.between(-3, 3);
    eastM = 0.9 * eastM + dice.between(-3, 3);
    if (seconds > jumpEndsS + 3 * everyS && dice.chance(jumpShare)) {
      const [farM, angle] = [dice.between(60, 300), dice.between(0, 2 * Math.PI)];
      jump = [farM * Math.cos(angle), farM * Math.sin(angle)];
      jumpEndsS = seconds + dice.roll(1, 3);
    }
    const [jumpNorthM, jumpEastM] = seconds < jumpEndsS ? jump : [0, 0];
    return {
      ...offsetBy(truth, northM + jumpNorthM, eastM + jumpEastM),
      accuracyM: dice.between(6, 14),
      takenAtMs: seconds * 1000,
    };
  };
}
