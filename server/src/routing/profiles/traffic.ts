import { hasAny, tagTable, tagValues, type Tags, type ValuesByKey } from "../osm/elements";
import { parseMaxspeed } from "./measures";

/** A key such as `sidewalk`, and its forms for each side of the road. */
function onAnySide(key: string, ...values: string[]): ValuesByKey {
  const keys = [key, `${key}:both`, `${key}:left`, `${key}:right`];
  return Object.fromEntries(keys.map((each) => [each, tagValues(...values)]));
}

const PAVEMENTS = onAnySide("sidewalk", "yes", "both", "left", "right", "lane");
const NO_PAVEMENTS = onAnySide("sidewalk", "no", "none");
const SEPARATE_PAVEMENTS = onAnySide("sidewalk", "separate");
const CYCLE_LANES = onAnySide("cycleway", "lane", "track", "share_busway", "shoulder");

const BUSYNESS = tagTable({
  trunk: 1,
  trunk_link: 1,
  primary: 1,
  primary_link: 1,
  secondary: 0.8,
  secondary_link: 0.8,
  tertiary: 0.3,
  tertiary_link: 0.3,
});
const CALM_KMH = 33;
const FAST_KMH = 65;

export const hasPavement = (tags: Tags): boolean => hasAny(tags, PAVEMENTS);
export const hasCycleLane = (tags: Tags): boolean => hasAny(tags, CYCLE_LANES);

/** Whether the map says so, or the road is too fast to be a town's street. */
export function surelyLacksPavement(tags: Tags): boolean {
  if (hasPavement(tags) || hasAny(tags, SEPARATE_PAVEMENTS)) return false;
  return hasAny(tags, NO_PAVEMENTS) || isFast(tags);
}

export function isFast(tags: Tags): boolean {
  return (parseMaxspeed(tags.maxspeed) ?? 0) > FAST_KMH;
}

/** From 0 for a quiet way to 1 for a main road. */
export function busynessOf(tags: Tags): number {
  const busyness = BUSYNESS.get(tags.highway) ?? 0;
  const isCalmed = busyness > 0 && (parseMaxspeed(tags.maxspeed) ?? Infinity) <= CALM_KMH;
  return isCalmed ? busyness / 3 : busyness;
}
