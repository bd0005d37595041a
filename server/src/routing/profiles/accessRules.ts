import { listedValues, tagTable, type Tags } from "../osm/elements";
import type { Profile } from "./profile";

/** From the most to the least welcoming. */
const ACCESS_LEVELS = ["open", "localOnly", "closed"] as const;
type Access = (typeof ACCESS_LEVELS)[number];

const ACCESS_VALUES = tagTable<Access>({
  yes: "open",
  designated: "open",
  official: "open",
  permissive: "open",
  dismount: "open",
  destination: "localOnly",
  customers: "localOnly",
  no: "closed",
  private: "closed",
  permit: "closed",
  agricultural: "closed",
  forestry: "closed",
  delivery: "closed",
  emergency: "closed",
  military: "closed",
  psv: "closed",
  use_sidepath: "closed",
});

/** What the tags that name this mode say. An unknown value defers to the next key. */
export function signedAccess(profile: Profile, tags: Tags): Access | undefined {
  for (const key of profile.modeKeys) {
    const access = accessIn(tags[key]);
    if (access) return access;
  }
  return undefined;
}

export function accessOf(profile: Profile, tags: Tags): Access | undefined {
  return signedAccess(profile, tags) ?? accessIn(tags.access);
}

export function isStoppedAt(profile: Profile, nodeTags: Tags): boolean {
  // Access tags on other nodes, such as bicycle=no on a crossing, are not about passing them.
  if (!nodeTags.barrier) return false;
  const access = accessOf(profile, nodeTags);
  if (access) return access === "closed";
  return nodeTags.locked === "yes" || profile.barriers.has(nodeTags.barrier);
}

function accessIn(value: string | undefined): Access | undefined {
  if (value === undefined) return undefined;
  const listed = listedValues(value).map((item) => ACCESS_VALUES.get(item));
  return ACCESS_LEVELS.find((level) => listed.includes(level));
}
