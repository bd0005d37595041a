import { sql, type SQL } from "drizzle-orm";
import { mapSquares } from "../../db/tables/mapCounts";

// The arithmetic of a square's id (see squares.ts), for the database.

export function halfRangeOf(squareId: SQL): SQL {
  return sql`(${squareId} & -${squareId})`;
}

export function isInSquare(key: SQL, squareId: SQL): SQL {
  const half = halfRangeOf(squareId);
  return sql`(${key} >= ${squareId} - ${half} and ${key} < ${squareId} + ${half})`;
}

export function squareAround(key: SQL, halfRange: SQL): SQL {
  return sql`(${key} & (-2 * ${halfRange}) | ${halfRange})`;
}

/** A table named `quarter` of four ids. */
export function quarterIds(squareId: SQL): SQL {
  return sql`lateral (select ${squareId} + step * (${halfRangeOf(squareId)} / 4) as id
    from (values (-3), (-1), (1), (3)) steps (step)) quarter`;
}

export function isTallied(squareId: SQL): SQL {
  return sql`exists (select from ${mapSquares} where ${mapSquares.id} = ${squareId})`;
}

export function keyArray(keys: number[]): SQL {
  return sql`${sql.param(keys)}::int8[]`;
}

/** Joins a row that has a `season_mask` to each `month` that it is tallied under. */
export const underEachMonth = sql`join generate_series(0, 12) month
  on (2 * season_mask + 1) & (1 << month) <> 0`;

/** Joins a row that has a `rating_band` to each `min_rating` that it is tallied under. */
export const underEachMinRating = sql`join generate_series(0, 5) min_rating on min_rating <= rating_band`;

/** For an insert into one of the tallies, named `kept`, that meets a row. */
export const addToKept = sql`set count = kept.count + excluded.count,
  sum_x = kept.sum_x + excluded.sum_x, sum_y = kept.sum_y + excluded.sum_y`;
