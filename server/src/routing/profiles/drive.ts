import { hasAny, tagTable, tagValues, type Tags } from "../osm/elements";
import { generalAccess } from "./accessRules";
import { bikingGradeOf, isMountainPath, isUnfitForAll } from "./hazards";
import { parseSizeLimit, parseWeightLimit } from "./measures";
import type { Profile } from "./profile";

/** By the keys that limit it: the metres that a family car needs. */
const CAR_SIZE_M = Object.entries({
  width: 1.8,
  maxwidth: 1.8,
  "maxwidth:physical": 1.8,
  maxheight: 1.7,
  "maxheight:physical": 1.7,
  maxlength: 4.5,
});
const CAR_TONNES = 2;

const NOT_FOR_CARS = {
  "4wd_only": tagValues("yes", "recommended"),
  area: tagValues("yes"),
  abandoned: tagValues("yes"),
  disused: tagValues("yes"),
  ford: tagValues("stepping_stones"),
  oneway: tagValues("reversible"),
  service: tagValues("emergency_access"),
  smoothness: tagValues("horrible", "very_horrible", "impassable"),
  tracktype: tagValues("grade4", "grade5"),
};

/** The barriers that a car gets through. Any other, known or not, was put there to stop one. */
const OPENINGS = tagValues(
  "arch",
  "border_control",
  "bump_gate",
  "cattle_grid",
  "checkpoint",
  "coupure",
  "entrance",
  "gate",
  "hampshire_gate",
  "height_restrictor",
  "kerb",
  "lift_gate",
  "sally_port",
  "sliding_beam",
  "sliding_gate",
  "swing_gate",
  "toll_booth",
);

function isTooTight(tags: Tags): boolean {
  return (
    CAR_SIZE_M.some(([key, neededM]) => parseSizeLimit(tags[key]) < neededM) ||
    parseWeightLimit(tags.maxweight) < CAR_TONNES
  );
}

export const DRIVE: Profile = {
  modeKeys: ["motorcar", "motor_vehicle", "vehicle"],
  openHighways: tagTable({
    motorway: 90,
    motorway_link: 45,
    trunk: 85,
    trunk_link: 40,
    primary: 65,
    primary_link: 30,
    secondary: 55,
    secondary_link: 25,
    tertiary: 40,
    tertiary_link: 20,
    unclassified: 25,
    residential: 25,
    road: 15,
    service: 15,
    living_street: 10,
  }),
  signedHighways: tagTable({ track: 8 }),
  isProvidedFor: (tags) => generalAccess(tags) !== undefined,
  isUnfit: (tags) =>
    isUnfitForAll(tags) ||
    hasAny(tags, NOT_FOR_CARS) ||
    isMountainPath(tags) ||
    bikingGradeOf(tags) > 1 ||
    isTooTight(tags),
  isBarredBy: (tags) => !OPENINGS.has(tags.barrier) || tags.kerb === "raised" || isTooTight(tags),
  reluctanceOf: (tags) => (tags.smoothness === "very_bad" ? 1 : 0),
  speedCaps: {
    highway: tagTable({ track: 15 }),
    service: tagTable({ alley: 10, driveway: 10, parking_aisle: 10, "drive-through": 10 }),
    smoothness: tagTable({ bad: 40, very_bad: 20 }),
    surface: tagTable({
      paving_stones: 60,
      dirt: 40,
      grass: 40,
      gravel: 40,
      ground: 40,
      pebblestone: 40,
      sett: 40,
      unpaved: 40,
      cobblestone: 30,
      unhewn_cobblestone: 30,
      earth: 20,
      sand: 20,
      mud: 10,
    }),
  },
  shareOfMaxspeed: 0.8,
  isVehicle: true,
  contraflowTags: {},
  avoidsLocalOnly: true,
  signalWaitS: 3,
  turning: { rightAngleS: 4, aboutS: 25 },
};
