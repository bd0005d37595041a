import { sql, type SQL } from "drizzle-orm";
import { toSeasonMask } from "@/core/seasons";
import { RADIUS_SLACK_M } from "@/core/spotFilters";
import type { Db } from "../../db/database";
import type { SearchShape } from "./searchSql";
import type { SpotSearch } from "./spotSearch";
import type { KeyRange } from "./squares";

type Values = Record<string, unknown>;

/** `ranges` are in order and do not overlap. */
export type SearchStatement<Row> = (
  search: SpotSearch,
  ranges: KeyRange[],
  ownValues?: Values,
) => Promise<Row[]>;

/** An SQL array of values that need no quoting. */
export function arrayText(values: readonly (number | string)[]): string {
  return `{${values.join()}}`;
}

function shapeOf(search: SpotSearch): SearchShape {
  return {
    hasViewer: search.viewerId !== null,
    hasGroup: search.groupId !== undefined,
    hasFilters: Boolean(search.types?.length || search.month || search.minRating),
    hasBox: search.bbox !== undefined,
    hasRadius: search.radiusM !== undefined,
  };
}

function valuesOf(search: SpotSearch, ranges: KeyRange[]): Values {
  const [west, south, east, north] = search.bbox ?? [];
  return {
    viewerId: search.viewerId,
    groupId: search.groupId,
    types: search.types?.length ? arrayText([...new Set(search.types)]) : null,
    month: search.month ?? 0,
    seasonMask: search.month ? toSeasonMask([search.month]) : 0,
    minRating: search.minRating ?? 0,
    lat: search.origin?.lat,
    lng: search.origin?.lng,
    radiusM: (search.radiusM ?? 0) + RADIUS_SLACK_M,
    west,
    south,
    east,
    north,
    firstKeys: arrayText(ranges.map((range) => range[0])),
    endKeys: arrayText(ranges.map((range) => range[1])),
    firstKey: ranges[0][0],
    endKey: ranges[ranges.length - 1][1],
  };
}

/**
 * Prepares a statement for each shape of search as it first comes. The statement selects its rows
 * as one JSON array, which is several times quicker to read than the driver's rows.
 */
export function searchStatement<Row>(
  db: Db,
  name: string,
  selectRows: (shape: SearchShape) => SQL,
): SearchStatement<Row> {
  const statements = new Map<
    string,
    { execute(values: Values): Promise<{ rows: Row[] | null }[]> }
  >();
  return async (search, ranges, ownValues) => {
    if (ranges.length === 0) return [];
    const shape = shapeOf(search);
    const shapeName = `${name}_${Object.values(shape).map(Number).join("")}`;
    const statement =
      statements.get(shapeName) ??
      db
        .select({ rows: sql<Row[] | null>`rows` })
        .from(sql`(${selectRows(shape)}) answer (rows)`)
        .prepare(shapeName);
    statements.set(shapeName, statement);
    const [{ rows }] = await statement.execute(Object.assign(valuesOf(search, ranges), ownValues));
    return rows ?? [];
  };
}
