import { sql, type SQL } from "drizzle-orm";
import type { MapSpot } from "@/core/api/map";
import { namesPoisonousPlant } from "@/core/plants/spotPlant";
import type { Db } from "../../db/database";
import { input } from "./preparedRows";
import {
  askedRanges,
  distanceFromOrigin,
  fromListedSpots,
  fromPersonalSpots,
  isInArea,
  isInRadius,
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

export const BEFORE_ALL: Rank = { distanceM: -1, id: "00000000-0000-0000-0000-000000000000" };

interface RankAmongAll extends Rank {
  /** The search's spots in all of the ranges. */
  total: number;
}

/** Reads of a search's spots one by one, in ranges that do not overlap. */
export interface RangeScans {
  listMarkers(search: SpotSearch, ranges: KeyRange[]): Promise<MapSpot[]>;
  listNearest(search: SpotSearch, ranges: KeyRange[], after: Rank, limit: number): Promise<Rank[]>;
  listNearestOfAll(search: SpotSearch, ranges: KeyRange[], limit: number): Promise<RankAmongAll[]>;
}

const MARKER_COLUMNS = sql`id, lat, lng, snack_type as "snackType", visibility,
  plant_id as "plantId", plant_name as "plantName",
  case when last_state is not null
    then json_build_object('state', last_state, 'seenOn', last_seen_on) end as "lastVisit"`;

type MarkerRow = Omit<MapSpot, "isPoisonous"> & { plantName: string | null };

function toMarker({ plantName, ...marker }: MarkerRow): MapSpot {
  return { ...marker, isPoisonous: namesPoisonousPlant({ plantId: marker.plantId, plantName }) };
}

function foundSpots(shape: SearchShape, columns: SQL): SQL {
  const listed = sql`select listed.* from ${askedRanges}, lateral (
    select ${columns} ${fromListedSpots(shape)} and ${isInArea(shape)} offset 0
  ) listed`;
  const personal = fromPersonalSpots(shape).map((fromSpots) => sql`select ${columns} ${fromSpots}`);
  return sql`${unionAll([listed, ...personal])} found`;
}

function selectNearest(shape: SearchShape, columns: SQL): SQL {
  // The radius is tested last, so that each distance is worked out once.
  const found = foundSpots({ ...shape, hasRadius: false }, sql`id, lat, lng`);
  return sql`select json_agg(nearest order by "distanceM", id) from (
    select ${columns} from (
      select ${distanceFromOrigin} as "distanceM", id from ${found} offset 0
    ) measured
    where ${isInRadius(shape, sql`"distanceM"`)}
      and ("distanceM", id) > (${input("distanceM", "float8")}, ${input("id", "uuid")})
    order by "distanceM", id limit ${input("limit", "int")}
  ) nearest`;
}

function inOrder(ranges: KeyRange[]): KeyRange[] {
  return ranges.toSorted((a, b) => a[0] - b[0]);
}

export function rangeScans(db: Db): RangeScans {
  const markers = searchStatement<MarkerRow>(
    db,
    "list_markers",
    (shape) => sql`select json_agg(found) from ${foundSpots(shape, MARKER_COLUMNS)}`,
  );
  const nearest = searchStatement<Rank>(db, "list_nearest", (shape) =>
    selectNearest(shape, sql`*`),
  );
  const nearestOfAll = searchStatement<RankAmongAll>(db, "list_nearest_of_all", (shape) =>
    selectNearest(shape, sql`*, count(*) over () as total`),
  );
  return {
    listMarkers: async (search, ranges) => (await markers(search, inOrder(ranges))).map(toMarker),
    listNearest: (search, ranges, after, limit) =>
      nearest(search, inOrder(ranges), { ...after, limit }),
    listNearestOfAll: (search, ranges, limit) =>
      nearestOfAll(search, inOrder(ranges), { ...BEFORE_ALL, limit }),
  };
}
