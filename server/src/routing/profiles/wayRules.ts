import { tagTable, tagValues, type Tags, type TagValues } from "../osm/elements";
import { accessOf, signedAccess } from "./accessRules";
import { DRIVE } from "./drive";
import { parseMaxspeed } from "./measures";
import type { Profile } from "./profile";
import { WALK } from "./walk";

/** How a mode may use a way. Forward follows the way's nodes; a speed of 0 closes a direction. */
export interface Passage {
  forwardKmh: number;
  backwardKmh: number;
  isLocalOnly: boolean;
}

type Flow = "forward" | "backward" | "both";

const FLOWS = tagTable<Flow>({
  yes: "forward",
  true: "forward",
  "1": "forward",
  "-1": "backward",
  no: "both",
  false: "both",
  "0": "both",
});

const ROUNDABOUTS = tagValues("roundabout", "circular");
const SIDEWALKS = tagValues("yes", "both", "left", "right");

/** For a ferry with no `duration`. It is slow because it stands for the wait as well. */
const FERRY_KMH = 5;

/** A way's `highway` class. Piers and platforms have no such tag, yet people walk along them. */
export function highwayOf(tags: Tags): string | undefined {
  if (tags.highway) return tags.highway;
  if (tags.man_made === "pier") return "footway";
  return tags.railway === "platform" ? "platform" : undefined;
}

export function isFerry(tags: Tags): boolean {
  return tags.route === "ferry";
}

export function isRoundabout(tags: Tags): boolean {
  return ROUNDABOUTS.has(tags.junction);
}

export function passageOf(profile: Profile, tags: Tags): Passage | undefined {
  const classKmh = isFerry(tags) ? ferrySpeed(profile, tags) : highwaySpeed(profile, tags);
  if (!classKmh) return undefined;
  const access = accessOf(profile, tags);
  if (access === "closed" || hasAny(tags, profile.closingTags)) return undefined;

  const flow = flowOf(profile, tags);
  return {
    forwardKmh: flow === "backward" ? 0 : speedOf(profile, tags, classKmh, "maxspeed:forward"),
    backwardKmh: flow === "forward" ? 0 : speedOf(profile, tags, classKmh, "maxspeed:backward"),
    isLocalOnly: profile.avoidsLocalOnly && access === "localOnly",
  };
}

function highwaySpeed(profile: Profile, tags: Tags): number | undefined {
  const highway = highwayOf(tags);
  const isSigned =
    signedAccess(profile, tags) || (profile === WALK && SIDEWALKS.has(tags.sidewalk));
  return (isSigned && profile.signedHighways.get(highway)) || profile.openHighways.get(highway);
}

function ferrySpeed(profile: Profile, tags: Tags): number | undefined {
  const isForPassengers = [tags.foot, tags.bicycle].some((value) => value && value !== "no");
  return profile === DRIVE && isForPassengers && !signedAccess(DRIVE, tags) ? undefined : FERRY_KMH;
}

function speedOf(profile: Profile, tags: Tags, classKmh: number, maxspeedKey: string): number {
  const { shareOfMaxspeed, speedCaps } = profile;
  const limit = parseMaxspeed(tags[maxspeedKey] ?? tags.maxspeed);
  let speed = classKmh;
  if (limit) speed = shareOfMaxspeed ? limit * shareOfMaxspeed : Math.min(limit, classKmh);
  for (const key in speedCaps) speed = Math.min(speed, speedCaps[key].get(tags[key]) ?? speed);
  return speed;
}

function flowOf(profile: Profile, tags: Tags): Flow {
  const own = FLOWS.get(tags[profile.onewayKey]);
  if (own) return own;
  if (!profile.isVehicle || hasAny(tags, profile.contraflowTags)) return "both";
  const isImplied = isRoundabout(tags) || tags.highway === "motorway";
  return FLOWS.get(tags.oneway) ?? (isImplied ? "forward" : "both");
}

function hasAny(tags: Tags, valuesByKey: Record<string, TagValues>): boolean {
  for (const key in valuesByKey) if (valuesByKey[key].has(tags[key])) return true;
  return false;
}
