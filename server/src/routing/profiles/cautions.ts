import { CAUTIONS, type Caution } from "@/core/api/plans";
import { hasAny, isSet, tagValues, type Tags } from "../osm/elements";
import { hasTimedAccess } from "./accessRules";
import { isFord, isMountainPath } from "./hazards";
import type { Profile } from "./profile";
import { isFerry } from "./wayKinds";

/** A bit for each of `CAUTIONS`, in their order. */
export type CautionSet = number;

const UNSAFE_AT_TIMES = {
  tidal: tagValues("yes"),
  flood_prone: tagValues("yes"),
  ford: tagValues("tidal"),
  hazard: tagValues("flooding", "shooting_range"),
};

function isSometimesClosed(tags: Tags, profile: Profile): boolean {
  const keepsHours = isSet(tags.opening_hours) && tags.opening_hours !== "24/7" && !isFerry(tags);
  return (
    keepsHours ||
    isSet(tags.seasonal) ||
    isSet(tags["locked:conditional"]) ||
    (profile.isVehicle && isSet(tags["oneway:conditional"])) ||
    hasAny(tags, UNSAFE_AT_TIMES) ||
    hasTimedAccess(profile, tags)
  );
}

interface CautionRule {
  applies(tags: Tags, profile: Profile): boolean;
  /** As in `Profile.reluctanceOf`. */
  reluctance: number;
}

const RULES: Record<Caution, CautionRule> = {
  ford: { applies: isFord, reluctance: 3 },
  mountain_path: { applies: isMountainPath, reluctance: 0.1 },
  steps: { applies: (tags) => tags.highway === "steps", reluctance: 0 },
  ferry: { applies: isFerry, reluctance: 0 },
  sometimes_closed: { applies: isSometimesClosed, reluctance: 0.5 },
};

/** What a mode should expect of a way, or of a ford or barrier on one. */
export function cautionsOf(profile: Profile, tags: Tags): CautionSet {
  return CAUTIONS.reduce(
    (set, caution, bit) => (RULES[caution].applies(tags, profile) ? set | (1 << bit) : set),
    0,
  );
}

export function cautionsIn(set: CautionSet): Caution[] {
  return CAUTIONS.filter((_, bit) => set & (1 << bit));
}

export function reluctanceFor(set: CautionSet): number {
  return cautionsIn(set).reduce((sum, caution) => sum + RULES[caution].reluctance, 0);
}
