import { tagTable, tagValues } from "../osm/elements";
import type { Profile } from "./profile";

export const WALK: Profile = {
  modeKeys: ["foot"],
  openHighways: tagTable({
    primary: 5,
    primary_link: 5,
    secondary: 5,
    secondary_link: 5,
    tertiary: 5,
    tertiary_link: 5,
    unclassified: 5,
    residential: 5,
    living_street: 5,
    road: 5,
    service: 5,
    track: 5,
    path: 5,
    pedestrian: 5,
    footway: 5,
    platform: 5,
    steps: 4,
  }),
  signedHighways: tagTable({ trunk: 5, trunk_link: 5, cycleway: 5, bridleway: 5, busway: 5 }),
  closingTags: {
    motorroad: tagValues("yes"),
    sac_scale: tagValues(
      "demanding_mountain_hiking",
      "alpine_hiking",
      "demanding_alpine_hiking",
      "difficult_alpine_hiking",
    ),
  },
  speedCaps: {
    surface: tagTable({ fine_gravel: 4, gravel: 4, pebblestone: 4, mud: 2.5, sand: 2.5 }),
  },
  onewayKey: "oneway:foot",
  isVehicle: false,
  contraflowTags: {},
  barriers: tagValues("wall", "fence"),
  avoidsLocalOnly: false,
};
