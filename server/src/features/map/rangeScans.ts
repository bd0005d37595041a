import { sql, type SQL } from "drizzle-orm";
import type { MapSpot } from "@/core/api/map";
import type { Db } from "../../db/database";
import {
  askedRanges,
  distanceFromOrigin,
  fromListedSpots,
  fromPersonalSpots,
  given,
  isInArea,
  unionAll,
  type SearchShape,
} from "./searchSql";
import { searchStatement } from "./searchStatement";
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

function foundSpots(shape: SearchShape): SQL {
  // Visibility is not in the index of listed spots, and follows from being there.
  const listed = sql`select listed.* from ${askedRanges}, lateral (
    select id, lat, lng, snack_type as "snackType", 'public'::visibility
    ${fromListedSpots(shape)} and ${isInArea(shape)} offset 0
  ) listed`;
  const personal = fromPersonalSpots(shape).map(
    (fromSpots) => sql`select id, lat, lng, snack_type, visibility ${fromSpots}`,
  );
  return sql`${unionAll([listed, ...personal])} found`;
}

function inOrder(ranges: KeyRange[]): KeyRange[] {
  return ranges.toSorted((a, b) => a[0] - b[0]);
}

export function rangeScans(db: Db): RangeScans {
  const markers = searchStatement<MapSpot>(
    db,
    "list_markers",
    (shape) => sql`select json_agg(found) from ${foundSpots(shape)}`,
  );
  const nearest = searchStatement<Rank>(
    db,
    "list_nearest",
    (shape) => sql`select json_agg(nearest order by "distanceM", id) from (
      select * from (
        select ${distanceFromOrigin} as "distanceM", id from ${foundSpots(shape)} offset 0
      ) measured
      where ("distanceM", id) > (${given("distanceM", "float8")}, ${given("id", "uuid")})
      order by "distanceM", id limit ${given("limit", "int")}
    ) nearest`,
  );
  return {
    listMarkers: (search, ranges) => markers(search, inOrder(ranges)),
    listNearest: (search, ranges, after, limit) =>
      nearest(search, inOrder(ranges), { ...after, limit }),
  };
}
