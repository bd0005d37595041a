import { isSet, listedValues, tagTable, type Tags } from "../osm/elements";
import type { Profile } from "./profile";

/** From the most to the least welcoming. */
const ACCESS_LEVELS = ["open", "localOnly", "closed"] as const;
type Access = (typeof ACCESS_LEVELS)[number];

/** Forward follows a way's nodes. */
export type Direction = "forward" | "backward";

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
  residents: "closed",
  restricted: "closed",
  agricultural: "closed",
  forestry: "closed",
  delivery: "closed",
  emergency: "closed",
  military: "closed",
  psv: "closed",
  bus: "closed",
  use_sidepath: "closed",
});

/** By `designation`: the modes that have a right of way, even over private land. */
const RIGHTS_OF_WAY = tagTable({
  public_footpath: ["foot"],
  permissive_footpath: ["foot"],
  public_bridleway: ["foot", "bicycle"],
  permissive_bridleway: ["foot", "bicycle"],
  restricted_byway: ["foot", "bicycle"],
  core_path: ["foot", "bicycle"],
  // Cars have the right too, but few such byways are fit for one.
  byway_open_to_all_traffic: ["foot", "bicycle"],
});

const ABOUT_LARGE_VEHICLES = /(weight|length|width|height|axleload)\w*\s*>/;
const MOST_OF_SOME_DAYS =
  /\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|summer|sunrise|dawn)/i;

/** What the tags that name this mode say. An unknown value defers to the next key. */
export function signedAccess(
  profile: Profile,
  tags: Tags,
  direction?: Direction,
): Access | undefined {
  for (const key of profile.modeKeys) {
    const access = accessUnder(key, tags, direction);
    if (access) return access;
    if (RIGHTS_OF_WAY.get(tags.designation)?.includes(key)) return "open";
  }
  return undefined;
}

export function generalAccess(tags: Tags, direction?: Direction): Access | undefined {
  return accessUnder("access", tags, direction);
}

export function isStoppedAt(profile: Profile, nodeTags: Tags): boolean {
  // Access tags on other nodes, such as bicycle=no on a crossing, are not about passing them.
  if (!isSet(nodeTags.barrier) || nodeTags.railway === "level_crossing") return false;
  const signed = signedAccess(profile, nodeTags);
  if (signed) return signed === "closed";
  const isShut = generalAccess(nodeTags) === "closed" || nodeTags.locked === "yes";
  return isShut || profile.isBarredBy(nodeTags);
}

/** Whether the mode's right to pass comes and goes with the hour, the day or the season. */
export function hasTimedAccess({ modeKeys, avoidsLocalOnly }: Profile, tags: Tags): boolean {
  for (const key of [...modeKeys, "access"]) {
    const usual = accessIn(tags[key]);
    const changes = timedRulesOf(key, tags).some(({ access }) =>
      usual === "closed"
        ? access === "open"
        : access === "closed" || (avoidsLocalOnly && access === "localOnly"),
    );
    // A plain tag overrules the conditions of any less specific key.
    if (changes || usual) return changes;
  }
  return false;
}

function accessUnder(key: string, tags: Tags, direction?: Direction): Access | undefined {
  const access = (direction && accessIn(tags[`${key}:${direction}`])) ?? accessIn(tags[key]);
  // A pass that opens for the summer is of use. A street that opens for morning deliveries is not.
  const opens =
    access === "closed" &&
    timedRulesOf(key, tags).some(
      (rule) => rule.access === "open" && MOST_OF_SOME_DAYS.test(rule.condition),
    );
  return opens ? "open" : access;
}

/** Reads a value such as "no @ (Nov-Apr); destination @ (Sa; Su)". */
function timedRulesOf(key: string, tags: Tags): { access?: Access; condition: string }[] {
  const rules = tags[`${key}:conditional`]?.matchAll(/(\w+)\s*@\s*(\([^)]*\)|[^;]*)/g);
  if (!rules) return [];
  return Array.from(rules, ([, value, condition]) => ({
    access: accessIn(value),
    condition,
  })).filter(({ condition }) => !ABOUT_LARGE_VEHICLES.test(condition));
}

function accessIn(value: string | undefined): Access | undefined {
  if (value === undefined) return undefined;
  const listed = listedValues(value).map((item) => ACCESS_VALUES.get(item));
  return ACCESS_LEVELS.find((level) => listed.includes(level));
}
