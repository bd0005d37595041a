import { sql } from "drizzle-orm";
import { queryRows, type Tx } from "../../db/database";
import { mapChanges, mapSquares, mapTallies } from "../../db/tables/mapCounts";
import { dropThinnedSquares, tallyCrowdedSquares, THINNED_SPOTS } from "./crowdedSquares";
import { foldIntoPlantTallies } from "./plantTallies";
import { BOTTOM_LEVEL, halfRangesDownTo } from "./squares";
import {
  addToKept,
  halfRangeOf,
  isTallied,
  keyArray,
  squareAround,
  underEachMinRating,
  underEachMonth,
} from "./squareSql";

const HALF_RANGES = halfRangesDownTo(BOTTOM_LEVEL);

const ownHalfRange = halfRangeOf(sql`square_id`);

interface Folded {
  count: number;
  /** The largest square without a tally around each spot that was added. */
  grown: number[] | null;
  thinned: number[] | null;
}

/** Moves up to `limit` changes into the tallies and says how many. The caller holds the upkeep lock. */
export async function foldChanges(tx: Tx, limit: number): Promise<number> {
  const [{ count, grown, thinned }] = await queryRows<Folded>(
    tx,
    sql`with taken as (
      delete from ${mapChanges}
      where ctid = any(array(select ctid from ${mapChanges} limit ${limit}))
      returning *
    ), plants as (
      ${foldIntoPlantTallies(sql`taken`)}
    ), placed as (
      -- Neighbours share most of their squares, so adding them up first spares most of the work.
      select sums.*, ${isTallied(sql`square_id`)} as is_tallied from (
        select ${squareAround(sql`cell`, sql`half_range`)} as square_id, snack_type, season_mask, rating_band,
          sum(sign)::int as count, sum(sign * x)::float8 as sum_x, sum(sign * y)::float8 as sum_y,
          max(sign) > 0 as has_grown
        from taken, unnest(${keyArray(HALF_RANGES)}) half_range group by 1, 2, 3, 4
      ) sums
    ), tallies as (
      insert into ${mapTallies} as kept (square_id, month, min_rating, snack_type, count, sum_x, sum_y)
      select square_id, month, min_rating, snack_type, sum(count), sum(sum_x), sum(sum_y)
      from placed ${underEachMonth} ${underEachMinRating} where is_tallied
      group by 1, 2, 3, 4 having (sum(count), sum(sum_x), sum(sum_y)) <> (0, 0, 0) order by 1, 2, 3, 4
      on conflict (square_id, month, min_rating, snack_type) do update ${addToKept}
    ), squares as (
      insert into ${mapSquares} as kept (id, count, sum_x, sum_y)
      select square_id, sum(count), sum(sum_x), sum(sum_y) from placed where is_tallied group by 1
      on conflict (id) do update ${addToKept}
      returning id, count
    )
    select (select count(*)::int from taken) as count,
      (select json_agg(distinct square_id) from placed
        where has_grown and not is_tallied and (${ownHalfRange} = ${HALF_RANGES[0]}
          or ${squareAround(sql`square_id`, sql`(4 * ${ownHalfRange})`)}
            in (select square_id from placed where is_tallied))) as grown,
      (select json_agg(id) from squares where count < ${THINNED_SPOTS}) as thinned`,
  );
  await dropThinnedSquares(tx, thinned ?? []);
  await tallyCrowdedSquares(tx, grown ?? []);
  return count;
}
