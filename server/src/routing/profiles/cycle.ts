import { tagTable, tagValues } from "../osm/elements";
import { bikingGradeOf, isMountainPath } from "./hazards";
import { parseSizeLimit } from "./measures";
import type { Profile } from "./profile";
import { cyclingSeconds } from "./slopes";
import { busynessOf, hasCycleLane, isFast } from "./traffic";
import { WALK } from "./walk";

const RIDING = 15;
const PUSHING = 4;
const CARRYING = 2;
const BICYCLE_WIDTH_M = 0.5;

const CONTRAFLOW_LANES = tagValues("opposite", "opposite_lane", "opposite_track");
const AGAINST_TRAFFIC = tagValues("-1", "no");

export const CYCLE: Profile = {
  modeKeys: ["bicycle", "vehicle"],
  openHighways: tagTable({
    cycleway: RIDING,
    primary: RIDING,
    primary_link: RIDING,
    secondary: RIDING,
    secondary_link: RIDING,
    tertiary: RIDING,
    tertiary_link: RIDING,
    unclassified: RIDING,
    residential: RIDING,
    living_street: RIDING,
    road: RIDING,
    service: RIDING,
    path: 13,
    track: 12,
    pedestrian: PUSHING,
    footway: PUSHING,
    platform: PUSHING,
    steps: CARRYING,
  }),
  signedHighways: tagTable({
    trunk: RIDING,
    trunk_link: RIDING,
    busway: RIDING,
    pedestrian: 13,
    footway: 13,
    bridleway: 12,
  }),
  isProvidedFor: hasCycleLane,
  isUnfit: (tags) =>
    WALK.isUnfit(tags) ||
    tags.smoothness === "impassable" ||
    bikingGradeOf(tags) > 2 ||
    // A track is wide enough to push on, however steep.
    (isMountainPath(tags) && tags.highway !== "track"),
  isBarredBy: (tags) =>
    WALK.isBarredBy(tags) ||
    tags.barrier === "full-height_turnstile" ||
    parseSizeLimit(tags["maxwidth:physical"]) < BICYCLE_WIDTH_M,
  reluctanceOf(tags) {
    const busyness = busynessOf(tags);
    return busyness === 0 || hasCycleLane(tags) ? 0 : busyness * (isFast(tags) ? 0.25 : 0.1);
  },
  speedCaps: {
    bicycle: tagTable({ dismount: PUSHING }),
    "mtb:scale": tagTable({ "2-": PUSHING, "2": PUSHING, "2+": PUSHING }),
    smoothness: tagTable({ horrible: 6, very_horrible: PUSHING }),
    surface: tagTable({
      compacted: 10,
      fine_gravel: 10,
      ground: 10,
      metal: 10,
      paving_stones: 10,
      wood: 10,
      sett: 9,
      dirt: 8,
      cobblestone: 7,
      unhewn_cobblestone: 7,
      earth: 6,
      grass: 6,
      grass_paver: 6,
      gravel: 6,
      pebblestone: 6,
      unpaved: 6,
      mud: 3,
      sand: 3,
      woodchips: 3,
    }),
  },
  isVehicle: true,
  contraflowTags: {
    cycleway: CONTRAFLOW_LANES,
    "cycleway:left": CONTRAFLOW_LANES,
    "cycleway:right": CONTRAFLOW_LANES,
    "cycleway:left:oneway": AGAINST_TRAFFIC,
    "cycleway:right:oneway": AGAINST_TRAFFIC,
  },
  avoidsLocalOnly: false,
  signalWaitS: 3,
  slopeSeconds: cyclingSeconds,
};
