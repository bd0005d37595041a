import { hasAny, isSet, tagTable, type Tags } from "../osm/elements";
import { generalAccess, signedAccess, type Direction } from "./accessRules";
import { cautionsOf, reluctanceFor, type CautionSet } from "./cautions";
import { DRIVE } from "./drive";
import { parseMaxspeed } from "./measures";
import type { Profile } from "./profile";
import { highwayOf, isFerry, isRoundabout } from "./wayKinds";

/** How a mode may use a way. Forward follows the way's nodes; a speed of 0 closes a direction. */
export interface Passage {
  forwardKmh: number;
  backwardKmh: number;
  isLocalOnly: boolean;
  cautions: CautionSet;
  reluctance: number;
}

const FLOWS = tagTable<Direction | "both">({
  yes: "forward",
  true: "forward",
  "1": "forward",
  "-1": "backward",
  reverse: "backward",
  no: "both",
  false: "both",
  "0": "both",
});

/** For a ferry with no `duration`. It is slow because it stands for the wait as well. */
const FERRY_KMH = 5;

export function passageOf(profile: Profile, tags: Tags): Passage | undefined {
  const forwardKmh = speedOf(profile, tags, "forward");
  const backwardKmh = speedOf(profile, tags, "backward");
  if (!(forwardKmh || backwardKmh) || profile.isUnfit(tags)) return undefined;
  const access = signedAccess(profile, tags) ?? generalAccess(tags);
  const cautions = cautionsOf(profile, tags);
  return {
    forwardKmh,
    backwardKmh,
    isLocalOnly: profile.avoidsLocalOnly && access === "localOnly",
    cautions,
    reluctance: profile.reluctanceOf(tags) + reluctanceFor(cautions),
  };
}

function speedOf(profile: Profile, tags: Tags, direction: Direction): number {
  const signed = signedAccess(profile, tags, direction);
  const classKmh = (isFerry(tags) ? ferrySpeed : highwaySpeed)(profile, tags, Boolean(signed));
  const isBanned = (signed ?? generalAccess(tags, direction)) === "closed";
  if (!classKmh || isBanned || !flows(profile, tags, direction)) return 0;

  const { shareOfMaxspeed, speedCaps } = profile;
  const limit = parseMaxspeed(tags[`maxspeed:${direction}`] ?? tags.maxspeed);
  let speed = classKmh;
  if (limit) speed = shareOfMaxspeed ? limit * shareOfMaxspeed : Math.min(limit, classKmh);
  for (const key in speedCaps) speed = Math.min(speed, speedCaps[key].get(tags[key]) ?? speed);
  return speed;
}

function highwaySpeed(profile: Profile, tags: Tags, isSigned: boolean): number | undefined {
  const highway = highwayOf(tags);
  const signedKmh = profile.signedHighways.get(highway);
  const isOpened = signedKmh && (isSigned || profile.isProvidedFor(tags));
  return isOpened ? signedKmh : profile.openHighways.get(highway);
}

function ferrySpeed(profile: Profile, tags: Tags, isSigned: boolean): number | undefined {
  const isForPassengers = isSet(tags.foot) || isSet(tags.bicycle);
  return profile === DRIVE && isForPassengers && !isSigned ? undefined : FERRY_KMH;
}

/** Whether one-way rules let the mode go in this direction. */
function flows(profile: Profile, tags: Tags, direction: Direction): boolean {
  for (const key of profile.modeKeys) {
    const own = FLOWS.get(tags[`oneway:${key}`]);
    if (own) return own === "both" || own === direction;
    const exception = tags[`${key}:${direction}`];
    if (exception === "yes" || exception === "designated") return true;
  }
  if (!profile.isVehicle) return true;
  const isImplied = isRoundabout(tags) || tags.highway === "motorway";
  const flow = FLOWS.get(tags.oneway) ?? (isImplied ? "forward" : "both");
  return flow === "both" || flow === direction || hasAny(tags, profile.contraflowTags);
}
