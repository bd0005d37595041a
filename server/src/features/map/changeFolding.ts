import { sql } from "drizzle-orm";
import { queryRows, type Tx } from "../../db/database";
import { mapChanges, mapSquares, mapTallies } from "../../db/tables/mapCounts";
import {
  dropThinnedSquares,
  tallyCrowdedSquares,
  THINNED_SPOTS,
  underEachMonth,
} from "./crowdedSquares";
import { foldIntoPlantTallies } from "./plantTallies";
import { BOTTOM_LEVEL, halfRangeAt, TOP_LEVEL } from "./squares";
import { isTallied, keyArray, squareAround } from "./squareSql";

const HALF_RANGES = Array.from({ length: BOTTOM_LEVEL - TOP_LEVEL + 1 }, (_, depth) =>
  halfRangeAt(TOP_LEVEL + depth),
);

const addToKept = sql`set count = kept.count + excluded.count,
  sum_x = kept.sum_x + excluded.sum_x, sum_y = kept.sum_y + excluded.sum_y`;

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
      select taken.*, half_range, square_id, ${isTallied(sql`square_id`)} as is_tallied
      from taken, unnest(${keyArray(HALF_RANGES)}) half_range,
        lateral (select ${squareAround(sql`cell`, sql`half_range`)} as square_id) square
    ), tallies as (
      insert into ${mapTallies} as kept (square_id, month, snack_type, rating_band, count, sum_x, sum_y)
      select square_id, month, snack_type, rating_band, sum(sign), sum(sign * x), sum(sign * y)
      from placed ${underEachMonth} where is_tallied
      group by 1, 2, 3, 4 order by 1, 2, 3, 4
      on conflict (square_id, month, snack_type, rating_band) do update ${addToKept}
    ), squares as (
      insert into ${mapSquares} as kept (id, count, sum_x, sum_y)
      select square_id, sum(sign), sum(sign * x), sum(sign * y) from placed where is_tallied group by 1
      on conflict (id) do update ${addToKept}
      returning id, count
    )
    select (select count(*)::int from taken) as count,
      (select json_agg(distinct square_id) from (
        select distinct on (cell) square_id from placed
        where sign > 0 and not is_tallied order by cell, half_range desc
      ) largest) as grown,
      (select json_agg(id) from squares where count < ${THINNED_SPOTS}) as thinned`,
  );
  await dropThinnedSquares(tx, thinned ?? []);
  await tallyCrowdedSquares(tx, grown ?? []);
  return count;
}
