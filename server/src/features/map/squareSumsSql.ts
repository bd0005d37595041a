import { sql, type SQL, type Table } from "drizzle-orm";
import { given } from "../../db/statementValues";
import { mapChanges, mapPlantTallies, mapSquares, mapTallies } from "../../db/tables/mapCounts";
import { givenFilter, passesAll, passesFilters } from "./filterSql";
import {
  askedGenus,
  askedRanges,
  fromListedSpots,
  fromPersonalSpots,
  isInAnyRange,
  isInArea,
  rangeOfCell,
  unionAll,
  type SearchShape,
} from "./searchSql";
import { squareAround } from "./squareSql";

/** How the public spots of a range are counted. On the area's rim, each is also tested against it. */
export const COUNTING_METHODS = { tally: 0, scan: 1, rim: 2 } as const;

/** The bounds leave out what a tally counted. */
export type SquareSums = [
  id: number,
  talliesFound: number,
  count: number,
  sumX: number,
  sumY: number,
  west: number,
  south: number,
  east: number,
  north: number,
];

const halfRanges = given("halfRanges", "int8[]");
const squareOfCell = squareAround(sql`cell`, sql`${halfRanges}[${rangeOfCell}]`);
const noBounds = sql`null::float8, null::float8, null::float8, null::float8`;

function isCountedBy(method: keyof typeof COUNTING_METHODS, place: SQL): SQL {
  return sql`(${given("methods", "int[]")}[${place}] = ${sql.raw(String(COUNTING_METHODS[method]))})`;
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
      (found) => sql`select id, 0, count(*)::float8, sum(x)::float8, sum(y)::float8,
        min(lng), min(lat), max(lng), max(lat) from (${found}) found group by 1`,
    ),
  );
}

function talliedSums({ source }: SearchShape): SQL {
  const talliedIds = given("talliedIds", "int8[]");
  const squaresWith = (sums: SQL): SQL =>
    sql`select id, 1, ${sums}, ${noBounds} from ${mapSquares} where id = any(${talliedIds})`;
  if (source === "totals") return squaresWith(sql`count, sum_x, sum_y`);

  const summed = (table: Table, isWanted: SQL): SQL =>
    sql`select square_id, 0, sum(count), sum(sum_x), sum(sum_y), ${noBounds} from ${table}
      where square_id = any(${talliedIds}) and month = coalesce(${givenFilter("month")}, 0)
        and ${isWanted} group by 1`;
  const [types, isRated] = [givenFilter("types"), passesAll(["minRating"])];
  const parts =
    source === "plant"
      ? [summed(mapPlantTallies, sql`genus = ${askedGenus} and ${passesAll(["plant"])}`)]
      : [
          // Only one of these runs. Kept apart, the second finds its types by the index.
          summed(mapTallies, sql`${types} is null and ${isRated}`),
          summed(mapTallies, sql`snack_type = any(${types}) and ${isRated}`),
        ];
  return unionAll([squaresWith(sql`0, 0, 0`), ...parts]);
}

function unfoldedSums(shape: SearchShape): SQL {
  return sql`select ${squareOfCell}, 0, sign, sign * x, sign * y, ${noBounds} from ${mapChanges}
    where ${isInAnyRange} and ${isCountedBy("tally", rangeOfCell)} and ${passesFilters(shape.source)}`;
}

/** One statement reads spots, tallies and unfolded changes, so no write or fold falls between them. */
export function selectSquareSums(shape: SearchShape): SQL {
  const parts = shape.hasTallies ? [scannedSums, talliedSums, unfoldedSums] : [scannedSums];
  return sql`select to_json(array_agg(sums)) from (
    select array[id, sum(tallies), coalesce(sum(count), 0), sum(sum_x), sum(sum_y),
      min(west), min(south), max(east), max(north)] as sums
    from ${unionAll(parts.map((part) => part(shape)))}
      parts (id, tallies, count, sum_x, sum_y, west, south, east, north)
    group by id order by id
  ) squares`;
}
