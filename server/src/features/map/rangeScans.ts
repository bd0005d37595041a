import { sql } from "drizzle-orm";
import type { MapSpot } from "@/core/api/map";
import type { Db } from "../../db/database";
import {
  askedRanges,
  distanceFromOrigin,
  fromListedSpots,
  fromPersonalSpots,
  given,
  isInArea,
  searchValues,
  unionAll,
} from "./searchSql";
import type { SpotSearch } from "./spotSearch";
import type { KeyRange } from "./squares";

/** A spot's place in a list that runs nearest first. */
export interface Rank {
  distanceM: number;
  id: string;
}

/** Reads of a search's spots one by one, in ranges that do not overlap. */
export interface RangeScans {
  listMarkers(search: SpotSearch, ranges: KeyRange[]): Promise<MapSpot[]>;
  listNearest(search: SpotSearch, ranges: KeyRange[], after: Rank, limit: number): Promise<Rank[]>;
}

// Visibility is not in the index of listed spots, and follows from being there.
const foundSpots = sql`(${unionAll([
  sql`select listed.* from ${askedRanges}, lateral (
    select id, lat, lng, snack_type, 'public'::visibility ${fromListedSpots} and ${isInArea} offset 0
  ) listed`,
  ...fromPersonalSpots.map((from) => sql`select id, lat, lng, snack_type, visibility ${from}`),
])}) found`;

export function rangeScans(db: Db): RangeScans {
  const markers = db
    .select({
      id: sql<string>`id`,
      lat: sql<number>`lat`,
      lng: sql<number>`lng`,
      snackType: sql<MapSpot["snackType"]>`snack_type`,
      visibility: sql<MapSpot["visibility"]>`visibility`,
    })
    .from(foundSpots)
    .prepare("list_markers");

  // A limit that the planner cannot see keeps it from planning afresh for each one.
  const nearest = db
    .select({ distanceM: sql<number>`distance_m`, id: sql<string>`id` })
    .from(
      sql`(select * from (select ${distanceFromOrigin} as distance_m, id from ${foundSpots} offset 0) measured
        where (distance_m, id) > (${given("distanceM", "float8")}, ${given("id", "uuid")})
        order by distance_m, id limit (select ${given("limit", "int")})) nearest`,
    )
    .orderBy(sql`distance_m, id`)
    .prepare("list_nearest");

  const valuesFor = (search: SpotSearch, ranges: KeyRange[]): Record<string, unknown> =>
    searchValues(
      search,
      ranges.toSorted((a, b) => a[0] - b[0]),
    );

  return {
    listMarkers: async (search, ranges) =>
      ranges.length === 0 ? [] : markers.execute(valuesFor(search, ranges)),
    listNearest: async (search, ranges, after, limit) =>
      ranges.length === 0 ? [] : nearest.execute({ ...valuesFor(search, ranges), ...after, limit }),
  };
}
