import { sql, type SQL, type Table } from "drizzle-orm";
import type { Bbox } from "@/core/geo";
import { mapChanges, mapPlantTallies, mapSquares, mapTallies } from "../../db/tables/mapCounts";
import { filterInput, passesFilters } from "./filterSql";
import { input } from "./preparedRows";
import {
  askedGenus,
  askedRanges,
  fromListedSpots,
  fromPersonalSpots,
  isInAnyRange,
  isInArea,
  isOfAskedType,
  rangeOfCell,
  unionAll,
  type SearchShape,
} from "./searchSql";
import { isTallied, squareAround } from "./squareSql";

/** How the public spots of a range are counted. On the area's rim, each is also tested against it. */
export const COUNTING_METHODS = { tally: 0, scan: 1, rim: 2 } as const;

/** Some of the spots in a square. Only those that were scanned have bounds. */
export type SquareSums = [
  id: number,
  talliesFound: number,
  count: number,
  sumX: number,
  sumY: number,
  ...bounds: Bbox | [],
];

const halfRanges = input("halfRanges", "int8[]");
const squareOfCell = squareAround(sql`cell`, sql`${halfRanges}[${rangeOfCell}]`);

function isCountedBy(method: keyof typeof COUNTING_METHODS, place: SQL): SQL {
  return sql`(${input("methods", "int[]")}[${place}] = ${sql.raw(String(COUNTING_METHODS[method]))})`;
}

function scannedSums(shape: SearchShape): SQL {
  // Each `offset 0` keeps its subquery apart, so that a range is one scan and its values are read once.
  const listed = sql`select listed.* from (
      select *, -2 * ${halfRanges}[place] as key_mask, ${halfRanges}[place] as half_range,
        ${isCountedBy("scan", sql`place`)} as is_inside
      from ${askedRanges} where not ${isCountedBy("tally", sql`place`)} offset 0
    ) asked, lateral (
      select cell & key_mask | half_range as id, x, y, lat, lng
      ${fromListedSpots(shape)} and (is_inside or ${isInArea(shape)}) offset 0
    ) listed`;
  const personal = fromPersonalSpots(shape).map(
    (fromSpots) => sql`select ${squareOfCell} as id, x, y, lat, lng ${fromSpots}`,
  );
  return unionAll(
    [listed, ...personal].map(
      (
        found,
      ) => sql`select array[id, 0, count(*), sum(x), sum(y), min(lng), min(lat), max(lng), max(lat)]
        from (${found}) found group by id`,
    ),
  );
}

const talliedIds = input("talliedIds", "int8[]");

/** A row for each square, even if it has no such tally. */
function summedTallies(table: Table, isWanted: SQL): SQL {
  return sql`select (
    select array[square.id, (count(*) > 0 or ${isTallied(sql`square.id`)})::int,
      coalesce(sum(count), 0), coalesce(sum(sum_x), 0), coalesce(sum(sum_y), 0)]
    from ${table}
    where square_id = square.id and month = coalesce(${filterInput("month")}, 0) and ${isWanted}
  ) from unnest(${talliedIds}) square (id)`;
}

function talliedSums({ source }: SearchShape): SQL {
  if (source === "totals") {
    return sql`select array[id, 1, count, sum_x, sum_y] from ${mapSquares} where id = any(${talliedIds})`;
  }
  if (source === "plant") {
    const plant = filterInput("plant");
    const isOfGenus = sql`genus = ${askedGenus}`;
    // Only one of these runs. Kept apart, the second finds its species by the index.
    return unionAll([
      sql`${summedTallies(mapPlantTallies, isOfGenus)} where ${plant} = ${askedGenus}`,
      sql`${summedTallies(mapPlantTallies, sql`${isOfGenus} and plant_id = ${plant}`)}
        where ${plant} <> ${askedGenus}`,
    ]);
  }
  const isRated = sql`min_rating = coalesce(${filterInput("minRating")}, 0)`;
  return summedTallies(
    mapTallies,
    source === "types" ? sql`${isRated} and ${isOfAskedType}` : isRated,
  );
}

function unfoldedSums(shape: SearchShape): SQL {
  return sql`select array[id, 0, sum(sign), sum(sign * x), sum(sign * y)]::float8[] from (
    select ${squareOfCell} as id, sign, x, y from ${mapChanges}
    where ${isInAnyRange} and ${isCountedBy("tally", rangeOfCell)} and ${passesFilters(shape.source)}
  ) changes group by id`;
}

/** One statement reads spots, tallies and unfolded changes, so no write or fold falls between them. */
export function selectSquareSums(shape: SearchShape): SQL {
  const parts = shape.hasTallies ? [scannedSums, talliedSums, unfoldedSums] : [scannedSums];
  return sql`select json_agg(sums) from ${unionAll(parts.map((part) => part(shape)))} parts (sums)`;
}
