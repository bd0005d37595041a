import { sql, type SQL } from "drizzle-orm";
import { EARTH_RADIUS_M } from "@/core/geo";
import { toSeasonMask } from "@/core/seasons";
import { RADIUS_SLACK_M } from "@/core/spotFilters";
import { spots } from "../../db/tables/spots";
import { sightGrounds } from "../../policy/spotSight";
import type { SpotSearch } from "./spotSearch";
import type { KeyRange } from "./squares";

// A search as parts of prepared statements. Planning one costs more than running it, so each
// statement serves every search, and a filter that is off is a null.

export function given(name: string, type: string): SQL {
  return sql`${sql.placeholder(name)}::${sql.raw(type)}`;
}

/** The values for the parts below. `ranges` are in order and do not overlap. */
export function searchValues(search: SpotSearch, ranges: KeyRange[]): Record<string, unknown> {
  const [west, south, east, north] = search.bbox ?? [null, null, null, null];
  return {
    viewerId: search.viewerId,
    groupId: search.groupId ?? null,
    types: search.types?.length ? arrayText([...new Set(search.types)]) : null,
    month: search.month ?? 0,
    seasonMask: search.month ? toSeasonMask([search.month]) : 0,
    minRating: search.minRating ?? 0,
    lat: search.origin?.lat ?? null,
    lng: search.origin?.lng ?? null,
    radiusM: search.radiusM === undefined ? null : search.radiusM + RADIUS_SLACK_M,
    west,
    south,
    east,
    north,
    edges: arrayText(ranges),
    firstKey: ranges[0][0],
    endKey: ranges[ranges.length - 1][1],
  };
}

/** A flat SQL array of values that need no quoting. */
export function arrayText(values: readonly unknown[]): string {
  return `{${values.join()}}`;
}

const sight = sightGrounds(given("viewerId", "uuid"));
const groupId = given("groupId", "uuid");
const types = given("types", "snack_type[]");
const edges = given("edges", "int8[]");
const [lat, lng, radiusM, west, south, east, north] = [
  "lat",
  "lng",
  "radiusM",
  "west",
  "south",
  "east",
  "north",
].map((name) => given(name, "float8"));

export const wantsListed = sql`${groupId} is null`;

export const passesTypeAndRating = sql`rating_band >= ${given("minRating", "int2")}
  and (${types} is null or snack_type = any(${types}))`;

export const passesFilters = sql`${passesTypeAndRating}
  and season_mask & ${given("seasonMask", "int2")} = ${given("seasonMask", "int2")}`;

// The sum of `distanceM` in core/geo.ts. Counting from the south pole and the antimeridian rounds
// away an angle such as 1e-200, whose square PostgreSQL would refuse as an underflow.
export const distanceFromOrigin = sql`${sql.raw(String(2 * EARTH_RADIUS_M))} * asin(least(1, sqrt(
  sin(radians((lat + 90) - (${lat} + 90)) / 2) ^ 2
  + sin(radians(lat + 90)) * sin(radians(${lat} + 90))
    * sin(radians((lng + 180) - (${lng} + 180)) / 2) ^ 2)))`;

export const isInArea = sql`((${west} is null or lat between ${south} and ${north} and case
    when ${west} <= ${east} then lng between ${west} and ${east}
    else lng >= ${west} or lng <= ${east} end)
  and (${radiusM} is null or ${distanceFromOrigin} <= ${radiusM}))`;

/** A table of the ranges. A range's `edge` is the place of its first key among all their edges. */
export const askedRanges = sql`(select edge, (${edges})[edge] as first_key, (${edges})[edge + 1] as end_key
  from generate_series(1, cardinality(${edges}), 2) edge) asked`;

/** The `edge` of the range that holds a row's cell. It is even between two ranges. */
export const edgeOfCell = sql`width_bucket(cell, ${edges})`;

export const isInAnyRange = sql`cell >= ${given("firstKey", "int8")} and cell < ${given("endKey", "int8")}
  and ${edgeOfCell} % 2 = 1`;

/** The public spots that pass the filters, in one row of `askedRanges`. */
export const fromListedSpots = sql`from ${spots} where ${wantsListed} and ${sight.listed}
  and cell >= asked.first_key and cell < asked.end_key and ${passesFilters}`;

/** The other spots of the search. A viewer has few, so all ranges share one scan for each ground. */
export const fromPersonalSpots = sight.personal.map(
  (ground) => sql`from ${spots} where ${ground} and ${isInAnyRange} and ${passesFilters}
    and (${groupId} is null or group_id = ${groupId}) and ${isInArea}`,
);

export function unionAll(selects: SQL[]): SQL {
  return sql.join(selects, sql` union all `);
}
