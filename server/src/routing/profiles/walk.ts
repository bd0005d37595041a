import { tagTable, tagValues } from "../osm/elements";
import { isUnfitForAll } from "./hazards";
import type { Profile } from "./profile";
import { walkingSeconds } from "./slopes";
import { busynessOf, hasPavement, surelyLacksPavement } from "./traffic";
import { isMotorway } from "./wayKinds";

const WALLS = tagValues(
  "wall",
  "city_wall",
  "retaining_wall",
  "haha",
  "fence",
  "wire_fence",
  "barbed_wire",
  "hedge",
  "hedge_bank",
  "ditch",
  "guard_rail",
  "cable_barrier",
);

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
  // `segregated` says how walkers share a cycleway, and so that they do.
  isProvidedFor: (tags) => hasPavement(tags) || (tags.highway === "cycleway" && !!tags.segregated),
  isUnfit: (tags) => isMotorway(tags) || isUnfitForAll(tags),
  isBarredBy: ({ barrier }) => WALLS.has(barrier),
  reluctanceOf(tags) {
    if (tags.trail_visibility === "bad") return 0.3;
    const busyness = busynessOf(tags);
    if (busyness === 0 || hasPavement(tags)) return 0;
    // Most pavements are not mapped, so a road that says nothing gets the benefit of the doubt.
    return busyness * (surelyLacksPavement(tags) ? 0.6 : 0.2);
  },
  speedCaps: {
    surface: tagTable({ fine_gravel: 4, gravel: 4, pebblestone: 4, mud: 2.5, sand: 2.5 }),
  },
  isVehicle: false,
  contraflowTags: {},
  avoidsLocalOnly: false,
  slopeSeconds: walkingSeconds,
};
