import { sql } from "drizzle-orm";
import type { Bbox } from "@/core/geo";
import type { Db } from "../../db/database";
import { mapChanges, mapSquares, mapTallies } from "../../db/tables/mapCounts";
import { joinBunches, type Bunch } from "./bunches";
import {
  arrayText,
  askedRanges,
  edgeOfCell,
  fromListedSpots,
  fromPersonalSpots,
  given,
  isInAnyRange,
  isInArea,
  passesFilters,
  passesTypeAndRating,
  searchValues,
  unionAll,
  wantsListed,
} from "./searchSql";
import type { SpotSearch } from "./spotSearch";
import { boundsOf, keyRange, type Square } from "./squares";

export interface AskedSquare extends Square {
  /** The area's edge may run through it, so each of its spots is tested. */
  isOnRim?: boolean;
}

export interface SquareCount<Asked> extends Bunch {
  square: Asked;
  /** About how many spots a scan of the square would pass, or 0 if it is not crowded. */
  crowd: number;
}

/** Counts a search's spots in squares that do not overlap, and leaves out the empty ones. */
export type CountSquares = <Asked extends AskedSquare>(
  search: SpotSearch,
  squares: Asked[],
) => Promise<SquareCount<Asked>[]>;

const isFiltered = given("isFiltered", "bool");
const isOnRim = sql`(${given("rims", "bool[]")})[(edge + 1) / 2]`;

const spotSums = sql`count(*)::int, sum(x)::float8, sum(y)::float8, min(lng), min(lat), max(lng), max(lat)`;
const noBounds = sql`null::float8, null::float8, null::float8, null::float8`;

// The limit keeps the planner from joining the whole of map_squares.
const listedSums = sql`select edge, tallied.count, sums.* from ${askedRanges}
  left join lateral (
    select * from ${mapSquares}
    where id = (first_key + end_key) / 2 and ${wantsListed} and not ${isOnRim} limit 1
  ) tallied on true
  cross join lateral (
    select tallied.count, tallied.sum_x, tallied.sum_y, ${noBounds}
    where tallied.id is not null and not ${isFiltered}
    union all
    select coalesce(sum(count), 0)::int, coalesce(sum(sum_x), 0), coalesce(sum(sum_y), 0), ${noBounds}
    from ${mapTallies}
    where square_id = tallied.id and month = ${given("month", "int2")} and ${passesTypeAndRating}
    having tallied.id is not null and ${isFiltered}
    union all
    select ${spotSums} ${fromListedSpots} and tallied.id is null and (not ${isOnRim} or ${isInArea})
    having count(*) > 0
  ) sums`;

const unfoldedSums = sql`select ${edgeOfCell}, null, sum(sign)::int,
    sum(sign * x)::float8, sum(sign * y)::float8, ${noBounds}
  from ${mapChanges} where ${isInAnyRange} and ${passesFilters} group by 1`;

const personalSums = fromPersonalSpots.map(
  (fromSpots) => sql`select ${edgeOfCell}, null, ${spotSums} ${fromSpots} group by 1`,
);

/** One statement reads tallies, unfolded changes and spots, so a write or a fold never falls between them. */
export function squareCounter(db: Db): CountSquares {
  const statement = db
    .select({
      edge: sql<number>`edge`,
      crowd: sql<number | null>`crowd`,
      count: sql<number>`count`,
      sumX: sql<number>`sum_x`,
      sumY: sql<number>`sum_y`,
      west: sql<number | null>`west`,
      south: sql<number>`south`,
      east: sql<number>`east`,
      north: sql<number>`north`,
    })
    .from(
      sql`(${unionAll([listedSums, unfoldedSums, ...personalSums])})
        sums (edge, crowd, count, sum_x, sum_y, west, south, east, north)`,
    )
    .prepare("count_squares");

  return async <Asked extends AskedSquare>(search: SpotSearch, squares: Asked[]) => {
    if (squares.length === 0) return [];
    const asked = squares
      .map((square) => ({ square, range: keyRange(square) }))
      .sort((a, b) => a.range[0] - b.range[0]);
    const rows = await statement.execute({
      ...searchValues(
        search,
        asked.map(({ range }) => range),
      ),
      isFiltered: Boolean(search.types?.length || search.month || search.minRating),
      rims: arrayText(asked.map(({ square }) => (square.isOnRim ? "t" : "f"))),
    });

    const talliedEdges = new Set(rows.filter((row) => row.crowd !== null).map((row) => row.edge));
    const counts = new Map<number, SquareCount<Asked>>();
    for (const { edge, crowd, count, sumX, sumY, west, south, east, north } of rows) {
      // Where the spots themselves were counted, their changes are already in.
      if (west === null && !talliedEdges.has(edge)) continue;
      const { square } = asked[(edge - 1) / 2];
      const bounds: Bbox = west === null ? boundsOf(square) : [west, south, east, north];
      const known = counts.get(edge);
      const counted = { square, crowd: crowd ?? known?.crowd ?? 0, count, sumX, sumY, bounds };
      counts.set(edge, known ? { ...counted, ...joinBunches(known, counted) } : counted);
    }
    return [...counts.values()].filter(({ count }) => count > 0);
  };
}
