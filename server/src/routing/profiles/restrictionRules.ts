import { listedValues, type Tags } from "../osm/elements";
import type { Profile } from "./profile";

/** `no` bans the turn that a relation describes, and `only` bans every other. */
export type RestrictionKind = "no" | "only";

export function restrictionKindOf(profile: Profile, tags: Tags): RestrictionKind | undefined {
  const { isVehicle, modeKeys } = profile;
  const isExempt = listedValues(tags.except).some((mode) => modeKeys.includes(mode));
  if (!isVehicle || isExempt) return undefined;
  const value = modeKeys.map((key) => tags[`restriction:${key}`]).find(Boolean) ?? tags.restriction;
  // A ban on turning at a red light only makes one wait.
  if (!value || value.endsWith("_on_red")) return undefined;
  return (["no", "only"] as const).find((kind) => value.startsWith(`${kind}_`));
}
