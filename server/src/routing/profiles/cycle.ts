import { tagTable, tagValues } from "../osm/elements";
import type { Profile } from "./profile";
import { WALK } from "./walk";

const RIDING = 15;
const PUSHING = 4;
const CARRYING = 2;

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
  closingTags: { ...WALK.closingTags, smoothness: tagValues("impassable") },
  speedCaps: {
    bicycle: tagTable({ dismount: PUSHING }),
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
  onewayKey: "oneway:bicycle",
  isVehicle: true,
  contraflowTags: {
    cycleway: CONTRAFLOW_LANES,
    "cycleway:left": CONTRAFLOW_LANES,
    "cycleway:right": CONTRAFLOW_LANES,
    "cycleway:left:oneway": AGAINST_TRAFFIC,
    "cycleway:right:oneway": AGAINST_TRAFFIC,
  },
  barriers: WALK.barriers,
  avoidsLocalOnly: false,
  signalWaitS: 3,
};
