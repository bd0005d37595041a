import { sql, type SQL } from "drizzle-orm";
import { EARTH_RADIUS_M } from "@/core/geo";
import { spots } from "../../db/tables/spots";
import { sightGrounds } from "../../policy/spotSight";
import { filterInput, passesFilters, type Source } from "./filterSql";
import { input } from "./preparedRows";

/** All that a statement's text depends on. The rest of a search arrives as values. */
export interface SearchShape {
  source: Source;
  hasTallies: boolean;
  hasViewer: boolean;
  hasBox: boolean;
  hasRadius: boolean;
}

const TRUE = sql`true`;
const [firstKeys, endKeys] = ["firstKeys", "endKeys"].map((name) => input(name, "int8[]"));
const [lat, lng] = ["lat", "lng"].map((name) => input(name, "float8"));
const [west, south, east, north] = ["west", "south", "east", "north"].map((name) =>
  input(name, "float8"),
);

// The sum of `distanceM` in core/geo.ts. Counting from the south pole and the antimeridian rounds
// away an angle such as 1e-200, whose square PostgreSQL would refuse as an underflow.
export const distanceFromOrigin = sql`${sql.raw(String(2 * EARTH_RADIUS_M))} * asin(least(1, sqrt(
  sin(radians((lat + 90) - (select ${lat} + 90)) / 2) ^ 2
  + sin(radians(lat + 90)) * (select sin(radians(${lat} + 90)))
    * sin(radians((lng + 180) - (select ${lng} + 180)) / 2) ^ 2)))`;

const isInBox = sql`lat between ${south} and ${north} and case when ${west} <= ${east}
  then lng between ${west} and ${east} else lng >= ${west} or lng <= ${east} end`;

export function isInRadius({ hasRadius }: SearchShape, distance: SQL): SQL {
  return hasRadius ? sql`${distance} <= ${filterInput("radiusM")}` : TRUE;
}

export function isInArea(shape: SearchShape): SQL {
  return sql`(${shape.hasBox ? isInBox : TRUE} and ${isInRadius(shape, distanceFromOrigin)})`;
}

/** The place among the asked ranges, from 1, of the last that starts at or before a row's cell. */
export const rangeOfCell = sql`width_bucket(cell, ${firstKeys})`;

export const isInAnyRange = sql`cell >= ${input("firstKey", "int8")} and cell < ${input("endKey", "int8")}
  and cell < ${endKeys}[${rangeOfCell}]`;

export const askedRanges = sql`unnest(${firstKeys}, ${endKeys}) with ordinality asked (first_key, end_key, place)`;

const viewerId = input("viewerId", "uuid");

export const isOfAskedType = sql`snack_type = any(${filterInput("types")})`;

export const askedGenus = sql`(select split_part(${filterInput("plant")}, '-', 1))`;

/** A sighting stays in the index as it ages, so the index is by day, and is entered at each of these. */
const ripeDays = sql`array(select ${filterInput("ripe")} + later from generate_series(0,
  (select max(last_seen_on) from ${spots} where is_listed and last_state = 'ripe') - ${filterInput("ripe")}) later)`;

/** What lets the planner use the source's index of listed spots by cell. The last two have none. */
const IN_RANGE_INDEX: Record<Source, SQL> = {
  totals: TRUE,
  tallies: TRUE,
  types: isOfAskedType,
  plant: sql`plant_id is not null
    and split_part(plant_id, '-', 1) collate "C" = ${askedGenus}`,
  ripe: sql`last_state = 'ripe' and last_seen_on = any(${ripeDays})`,
  author: sql`false`,
  nowhere: sql`false`,
};

/** The public spots that pass the filters in one row of `askedRanges`. */
export function fromListedSpots({ source }: SearchShape): SQL {
  return sql`from ${spots} where ${sightGrounds(viewerId).listed} and ${IN_RANGE_INDEX[source]}
    and cell >= asked.first_key and cell < asked.end_key and ${passesFilters(source)}`;
}

/** The other spots of the search. A viewer has few, so all ranges share one scan for each ground. */
export function fromPersonalSpots(shape: SearchShape): SQL[] {
  const { listed, personal } = sightGrounds(shape.hasViewer ? viewerId : null);
  const ownListed = shape.source === "author" ? [sql`${listed} and author_id = ${viewerId}`] : [];
  return [...personal, ...ownListed].map(
    (ground) => sql`from ${spots} where ${ground} and ${isInAnyRange}
      and ${passesFilters(shape.source)} and ${isInArea(shape)}`,
  );
}

export function unionAll(selects: SQL[]): SQL {
  return sql`(${sql.join(selects, sql` union all `)})`;
}
