import polyline from "@mapbox/polyline";
import { PROFILE_PRECISION, type Leg } from "@/core/api/plans";

export interface ProfilePoint {
  alongM: number;
  heightM: number;
}

export interface Climb {
  ascentM: number;
  descentM: number;
  lowestM: number;
  highestM: number;
  profile: ProfilePoint[];
  /** Where the first leg starts, and where each ends. */
  ends: ProfilePoint[];
}

/** Null unless every leg has heights, since a part of the climb would pass for all of it. */
export function climbOver(legs: Leg[]): Climb | null {
  const profile: ProfilePoint[] = [];
  const ends: ProfilePoint[] = [];
  let [startM, ascentM, descentM, lowestM, highestM] = [0, 0, 0, Infinity, -Infinity];
  for (const leg of legs) {
    if (leg.profile === null || leg.ascentM === null || leg.descentM === null) return null;
    for (const [alongM, heightM] of polyline.decode(leg.profile, PROFILE_PRECISION)) {
      profile.push({ alongM: startM + alongM, heightM });
      lowestM = Math.min(lowestM, heightM);
      highestM = Math.max(highestM, heightM);
    }
    ends.push(profile[profile.length - 1]);
    startM += leg.distanceM;
    ascentM += leg.ascentM;
    descentM += leg.descentM;
  }
  return legs.length > 0
    ? { ascentM, descentM, lowestM, highestM, profile, ends: [profile[0], ...ends] }
    : null;
}
