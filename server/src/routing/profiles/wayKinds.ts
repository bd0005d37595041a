import type { WayKind } from "@/core/api/plans";
import { isSet, tagTable, tagValues, type Tags } from "../osm/elements";

const KINDS_BY_HIGHWAY = tagTable<WayKind>({
  motorway: "motorway",
  motorway_link: "slip_road",
  trunk_link: "slip_road",
  track: "track",
  bridleway: "path",
  footway: "path",
  path: "path",
  pedestrian: "path",
  platform: "path",
  via_ferrata: "path",
  cycleway: "cycleway",
  steps: "steps",
});

const ROUNDABOUTS = tagValues("roundabout", "circular");
const MOTORWAYS = tagValues("motorway", "motorway_link");

/** A way's `highway` class. Piers and platforms have no such tag, yet people walk along them. */
export function highwayOf(tags: Tags): string | undefined {
  if (tags.highway) return tags.highway;
  if (tags.man_made === "pier") return "footway";
  return tags.railway === "platform" ? "platform" : undefined;
}

export function wayKindOf(tags: Tags): WayKind {
  if (isFerry(tags)) return "ferry";
  return isRoundabout(tags) ? "roundabout" : (KINDS_BY_HIGHWAY.get(highwayOf(tags)) ?? "road");
}

export const isFerry = (tags: Tags): boolean => tags.route === "ferry";
export const isRoundabout = (tags: Tags): boolean => ROUNDABOUTS.has(tags.junction);
const isBridge = (tags: Tags): boolean => isSet(tags.bridge);

export function isTunnel(tags: Tags): boolean {
  return isSet(tags.tunnel) && tags.tunnel !== "building_passage";
}

export function isMotorway(tags: Tags): boolean {
  return MOTORWAYS.has(tags.highway) || tags.motorroad === "yes";
}

export function isOnGround(tags: Tags): boolean {
  return !(isBridge(tags) || isTunnel(tags) || isFerry(tags));
}
