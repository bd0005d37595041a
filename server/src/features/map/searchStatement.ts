import type { SQL } from "drizzle-orm";
import type { Db } from "../../db/database";
import { arrayText } from "../../db/statementValues";
import { filterValues, hasTallies, sourceOf } from "./filterSql";
import { prepareRows, type PreparedRows } from "./preparedRows";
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

function shapeOf(search: SpotSearch): SearchShape {
  return {
    source: sourceOf(search),
    hasTallies: hasTallies(search),
    hasViewer: search.viewerId !== null,
    hasBox: search.bbox !== undefined,
    hasRadius: search.radiusM !== undefined,
  };
}

/** For `askedRanges`. */
export function rangeValues(ranges: KeyRange[]): Values {
  return {
    firstKeys: arrayText(ranges.map((range) => range[0])),
    endKeys: arrayText(ranges.map((range) => range[1])),
  };
}

function valuesOf(search: SpotSearch, ranges: KeyRange[]): Values {
  const [west, south, east, north] = search.bbox ?? [];
  return {
    viewerId: search.viewerId,
    ...filterValues(search),
    lat: search.origin?.lat,
    lng: search.origin?.lng,
    west,
    south,
    east,
    north,
    ...rangeValues(ranges),
    firstKey: ranges[0][0],
    endKey: ranges[ranges.length - 1][1],
  };
}

/** Prepares a statement for each shape of search as it first comes. */
export function searchStatement<Row>(
  db: Db,
  name: string,
  selectRows: (shape: SearchShape) => SQL,
): SearchStatement<Row> {
  const statements = new Map<string, PreparedRows<Row>>();
  return async (search, ranges, ownValues) => {
    if (ranges.length === 0) return [];
    const shape = shapeOf(search);
    const shapeName = [name, ...Object.values(shape)].join("_");
    const read = statements.get(shapeName) ?? prepareRows<Row>(db, shapeName, selectRows(shape));
    statements.set(shapeName, read);
    return read(Object.assign(valuesOf(search, ranges), ownValues));
  };
}
