import { hasAny, tagValues, type Tags } from "../osm/elements";
import { generalAccess } from "./accessRules";
import { busynessOf } from "./traffic";
import { isMotorway, isOnGround, isRoundabout } from "./wayKinds";

/** How good a place is for leaving a car, from the worst to the best. */
export const PARKING = { none: 0, mainRoad: 1, street: 2, carPark: 3 } as const;
export type ParkingRank = (typeof PARKING)[keyof typeof PARKING];

const BANS = tagValues("no", "no_parking", "no_stopping", "no_standing", "fire_lane");
const NO_PARKING = {
  highway: tagValues("trunk", "trunk_link", "primary_link", "secondary_link", "tertiary_link"),
  service: tagValues("driveway", "drive-through"),
  access: tagValues("customers"),
  "parking:both": BANS,
  "parking:both:restriction": BANS,
  "parking:lane:both": BANS,
};

export function parkingRankOf(tags: Tags): ParkingRank {
  if (hasAny(tags, NO_PARKING) || isMotorway(tags) || isRoundabout(tags) || !isOnGround(tags)) {
    return PARKING.none;
  }
  if (tags.service === "parking_aisle") return PARKING.carPark;
  return busynessOf(tags) > 0.5 ? PARKING.mainRoad : PARKING.street;
}

export function isPublicCarPark(tags: Tags): boolean {
  return tags.amenity === "parking" && (generalAccess(tags) ?? "open") === "open";
}
