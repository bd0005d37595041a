import { sql, type SQL } from "drizzle-orm";
import { queryRows, type Tx } from "../../db/database";
import { mapChanges, mapPlantTallies, mapSquares, mapTallies } from "../../db/tables/mapCounts";
import { spots } from "../../db/tables/spots";
import { tallyPlants } from "./plantTallies";
import { BOTTOM_LEVEL, halfRangeAt } from "./squares";
import {
  halfRangeOf,
  isInSquare,
  isTallied,
  keyArray,
  quarterIds,
  squareAround,
  underEachMinRating,
  underEachMonth,
} from "./squareSql";

// Which squares are tallied changes only the speed of a read, never its answer. Callers hold the
// upkeep lock.

/** A square of this many public spots gets a tally, so no read scans more for one square. */
const CROWDED_SPOTS = 256;

/** A square loses its tally below this. The gap keeps one on the border from going to and fro. */
export const THINNED_SPOTS = CROWDED_SPOTS / 2;

function fromSpotsIn(squareId: SQL): SQL {
  return sql`from ${spots} where ${spots.isListed} and ${isInSquare(sql`cell`, squareId)}`;
}

function holdsAtLeast(squareId: SQL, count: number): SQL {
  return sql`(select cell ${fromSpotsIn(squareId)} order by cell offset ${count - 1} limit 1) is not null`;
}

/**
 * Adds up each square from its quarters: from their tallies where they have one, and otherwise
 * from their spots, less the changes that a later fold will bring.
 */
async function tallyLevel(tx: Tx, squareIds: number[], halfRange: number): Promise<void> {
  await tx.execute(sql`
    with unfolded as materialized (
      select * from ${mapChanges}
      where ${squareAround(sql`cell`, sql`${halfRange}::int8`)} = any(${keyArray(squareIds)})
    ), tallies as (
      insert into ${mapTallies} (square_id, month, min_rating, snack_type, count, sum_x, sum_y)
      select square.id, tally.* from unnest(${keyArray(squareIds)}) square (id), lateral (
        select month, min_rating, snack_type, sum(count), sum(sum_x), sum(sum_y)
        from ${quarterIds(sql`square.id`)}, lateral (
          select month, min_rating, snack_type, count, sum_x, sum_y
          from ${mapTallies} where square_id = quarter.id
          union all
          select month, min_rating, snack_type, count, sum_x, sum_y from (
            select snack_type, rating_band, season_mask, count(*)::int, sum(x) as sum_x, sum(y) as sum_y
            ${fromSpotsIn(sql`quarter.id`)} group by 1, 2, 3
            union all
            select snack_type, rating_band, season_mask, -sign, -sign * x, -sign * y
            from unfolded where ${isInSquare(sql`cell`, sql`quarter.id`)}
          ) kinds ${underEachMonth} ${underEachMinRating}
          where (select not ${isTallied(sql`quarter.id`)})
        ) parts
        group by 1, 2, 3 order by 1, 2, 3
      ) tally
      returning square_id, month, min_rating, count, sum_x, sum_y
    )
    insert into ${mapSquares} (id, count, sum_x, sum_y)
    select square_id, sum(count), sum(sum_x), sum(sum_y) from tallies
    where month = 0 and min_rating = 0 group by 1`);
}

/** Tallies those of the squares that are crowded, and every crowded square within them. */
export async function tallyCrowdedSquares(tx: Tx, squareIds: number[]): Promise<void> {
  if (squareIds.length === 0) return;
  const smallestFirst = await queryRows<{ halfRange: number; ids: number[] }>(
    tx,
    sql`with recursive crowded (id) as (
      select id from unnest(${keyArray(squareIds)}) square (id)
      where ${holdsAtLeast(sql`square.id`, CROWDED_SPOTS)}
      union all
      select quarter.id from crowded, ${quarterIds(sql`crowded.id`)}
      where ${halfRangeOf(sql`crowded.id`)} > ${halfRangeAt(BOTTOM_LEVEL)}
        and ${holdsAtLeast(sql`quarter.id`, CROWDED_SPOTS)}
    )
    select ${halfRangeOf(sql`id`)}::float8 as "halfRange", json_agg(distinct id) as ids
    from crowded where not ${isTallied(sql`crowded.id`)} group by 1 order by 1`,
  );
  for (const { ids, halfRange } of smallestFirst) {
    await tallyLevel(tx, ids, halfRange);
    await tallyPlants(tx, ids, halfRange);
  }
}

export async function dropThinnedSquares(tx: Tx, squareIds: number[]): Promise<void> {
  if (squareIds.length === 0) return;
  await tx.execute(sql`
    with dropped as (
      delete from ${mapSquares} square
      where id = any(${keyArray(squareIds)}) and not ${holdsAtLeast(sql`square.id`, THINNED_SPOTS)}
      returning id
    ), plants as (
      delete from ${mapPlantTallies} where square_id = any(array(select id from dropped))
    )
    delete from ${mapTallies} where square_id = any(array(select id from dropped))`);
}
