import { sql, type SQL } from "drizzle-orm";
import { EARTH_RADIUS_M } from "@/core/geo";
import { spots } from "../../db/tables/spots";
import { sightGrounds } from "../../policy/spotSight";

/** All that a statement's text depends on. The rest of a search arrives as values. */
export interface SearchShape {
  hasViewer: boolean;
  hasGroup: boolean;
  hasFilters: boolean;
  hasBox: boolean;
  hasRadius: boolean;
}

/** A value that the planner cannot see, so that it plans once: planning costs more than running. */
export function given(name: string, type: string): SQL {
  return sql`((select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)})`;
}

const TRUE = sql`true`;
const types = given("types", "snack_type[]");
const [firstKeys, endKeys] = ["firstKeys", "endKeys"].map((name) => given(name, "int8[]"));
const [lat, lng, radiusM] = ["lat", "lng", "radiusM"].map((name) => given(name, "float8"));
const [west, south, east, north] = ["west", "south", "east", "north"].map((name) =>
  given(name, "float8"),
);

export const passesTypeAndRating = sql`rating_band >= ${given("minRating", "int2")}
  and coalesce(snack_type = any(${types}), true)`;

/** As one opaque test, or the planner would expect almost no row to pass and sort them all. */
export function passesFilters({ hasFilters }: SearchShape): SQL {
  const isInSeason = sql`${given("seasonMask", "int2")} & ~season_mask = 0`;
  return hasFilters ? sql`coalesce(${isInSeason} and ${passesTypeAndRating}, false)` : TRUE;
}

// The sum of `distanceM` in core/geo.ts. Counting from the south pole and the antimeridian rounds
// away an angle such as 1e-200, whose square PostgreSQL would refuse as an underflow.
export const distanceFromOrigin = sql`${sql.raw(String(2 * EARTH_RADIUS_M))} * asin(least(1, sqrt(
  sin(radians((lat + 90) - (${lat} + 90)) / 2) ^ 2
  + sin(radians(lat + 90)) * sin(radians(${lat} + 90))
    * sin(radians((lng + 180) - (${lng} + 180)) / 2) ^ 2)))`;

const isInBox = sql`lat between ${south} and ${north} and case when ${west} <= ${east}
  then lng between ${west} and ${east} else lng >= ${west} or lng <= ${east} end`;

export function isInArea({ hasBox, hasRadius }: SearchShape): SQL {
  return sql`(${hasBox ? isInBox : TRUE} and ${hasRadius ? sql`${distanceFromOrigin} <= ${radiusM}` : TRUE})`;
}

/** The place among the asked ranges, from 1, of the last that starts at or before a row's cell. */
export const rangeOfCell = sql`width_bucket(cell, ${firstKeys})`;

export const isInAnyRange = sql`cell >= ${given("firstKey", "int8")} and cell < ${given("endKey", "int8")}
  and cell < ${endKeys}[${rangeOfCell}]`;

export const askedRanges = sql`unnest(${firstKeys}, ${endKeys}) with ordinality asked (first_key, end_key, place)`;

const viewerId = given("viewerId", "uuid");

/** The public spots that pass the filters in one row of `askedRanges`. */
export function fromListedSpots(shape: SearchShape): SQL {
  return sql`from ${spots} where ${shape.hasGroup ? sql`false` : sightGrounds(viewerId).listed}
    and cell >= asked.first_key and cell < asked.end_key and ${passesFilters(shape)}`;
}

/** The other spots of the search. A viewer has few, so all ranges share one scan for each ground. */
export function fromPersonalSpots(shape: SearchShape): SQL[] {
  const isOfGroup = shape.hasGroup ? sql`group_id = ${given("groupId", "uuid")}` : TRUE;
  return sightGrounds(shape.hasViewer ? viewerId : null).personal.map(
    (ground) => sql`from ${spots} where ${ground} and ${isOfGroup} and ${isInAnyRange}
      and ${passesFilters(shape)} and ${isInArea(shape)}`,
  );
}

export function unionAll(selects: SQL[]): SQL {
  return sql`(${sql.join(selects, sql` union all `)})`;
}
