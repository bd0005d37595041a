import { hasAny, isSet, tagValues, type Tags } from "../osm/elements";

/** The grades of `sac_scale`, by name or number, with all alpine ones as 4. The worst comes first. */
const HIKING_GRADES: [grade: number, pattern: RegExp][] = [
  [4, /alpine|T[4-6]/i],
  [3, /demanding_mountain|T3/i],
  [2, /mountain|T2/i],
];

const IMPASSABLE = {
  impassable: tagValues("yes"),
  status: tagValues("impassable"),
  ice_road: tagValues("yes"),
  winter_road: tagValues("yes"),
  seasonal: tagValues("winter"),
  surface: tagValues("ice", "snow", "glacier"),
  hazard: tagValues("minefield", "unexploded_ordnance", "quicksand", "crevasse"),
};

const FOR_MOUNTAINEERS = {
  cai_scale: tagValues("EE", "EEA", "EAI"),
  trail_visibility: tagValues("horrible", "no"),
};
const CLIMBING_KEYS = [
  "via_ferrata_scale",
  "via_ferrata",
  "climbing:grade:uiaa",
  "scramble",
  "ladder",
  "rungs",
];

const EXPOSED = {
  obstacle: tagValues("precipice"),
  hazard: tagValues("cliff"),
  safety_rope: tagValues("yes"),
  assisted_trail: tagValues("yes"),
};

function hikingGradeOf({ sac_scale: scale }: Tags): number {
  return (scale && HIKING_GRADES.find(([, pattern]) => pattern.test(scale))?.[0]) || 1;
}

/** From 0 to 6, the worst that `mtb:scale` names. At 2 there are steps and loose rocks. */
export function bikingGradeOf(tags: Tags): number {
  return Math.max(0, ...(tags["mtb:scale"]?.match(/\d/g) ?? []).map(Number));
}

/** Whether a way is gone, lies over ice, is deadly, or needs hands and a mountaineer's skill. */
export function isUnfitForAll(tags: Tags): boolean {
  return (
    hasAny(tags, IMPASSABLE) ||
    hasAny(tags, FOR_MOUNTAINEERS) ||
    hikingGradeOf(tags) > 2 ||
    CLIMBING_KEYS.some((key) => isSet(tags[key]))
  );
}

/** A path that needs a sure foot, and where one could fall. */
export function isMountainPath(tags: Tags): boolean {
  const isPath = tags.highway === "path" || tags.highway === "footway";
  return hikingGradeOf(tags) === 2 || (isPath && hasAny(tags, EXPOSED));
}

export function isFord(tags: Tags): boolean {
  return isSet(tags.ford) || tags.highway === "ford";
}
