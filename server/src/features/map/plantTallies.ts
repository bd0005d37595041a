import { sql, type SQL } from "drizzle-orm";
import type { Tx } from "../../db/database";
import { mapChanges, mapPlantTallies } from "../../db/tables/mapCounts";
import { spots } from "../../db/tables/spots";
import { halfRangeAt, halfRangesDownTo } from "./squares";
import {
  addToKept,
  isInSquare,
  isTallied,
  keyArray,
  quarterIds,
  squareAround,
  underEachMonth,
} from "./squareSql";

/**
 * Tallied squares down to this level, about 150 km wide, are also tallied by plant. In a view of
 * smaller ones, scanning the commonest plant's index is quick enough.
 */
export const PLANT_BOTTOM_LEVEL = 8;

/** Adds rows of `square_id`, `plant_id`, `month`, `count`, `sum_x` and `sum_y`. */
function addToPlantTallies(rows: SQL): SQL {
  return sql`insert into ${mapPlantTallies} as kept (square_id, month, genus, plant_id, count, sum_x, sum_y)
    select square_id, month, split_part(plant_id, '-', 1), plant_id, sum(count), sum(sum_x), sum(sum_y)
    from (${rows}) added (square_id, plant_id, month, count, sum_x, sum_y)
    where plant_id is not null group by square_id, month, plant_id order by 1, 2, 3, 4
    on conflict (square_id, month, genus, plant_id) do update ${addToKept}`;
}

/** A statement that folds a table of `mapChanges`' rows. */
export function foldIntoPlantTallies(changes: SQL): SQL {
  return addToPlantTallies(sql`select square_id, plant_id, month, sign, sign * x, sign * y
    from ${changes} ${underEachMonth},
      unnest(${keyArray(halfRangesDownTo(PLANT_BOTTOM_LEVEL))}) half_range,
      lateral (select ${squareAround(sql`cell`, sql`half_range`)} as square_id) square
    where ${isTallied(sql`square_id`)}`);
}

/** For squares of one size that have just been tallied, and by the same method. */
export async function tallyPlants(tx: Tx, squareIds: number[], halfRange: number): Promise<void> {
  const smallest = halfRangeAt(PLANT_BOTTOM_LEVEL);
  if (halfRange < smallest) return;
  const hasOwnTallies = halfRange > smallest ? isTallied(sql`quarter.id`) : sql`false`;
  await tx.execute(
    addToPlantTallies(sql`select square.id, part.*
      from unnest(${keyArray(squareIds)}) square (id), ${quarterIds(sql`square.id`)}, lateral (
        select plant_id, month, count, sum_x, sum_y from ${mapPlantTallies} where square_id = quarter.id
        union all
        select plant_id, month, count, sum_x, sum_y from (
          select plant_id, season_mask, count(*)::int, sum(x) as sum_x, sum(y) as sum_y from ${spots}
          where ${spots.isListed} and ${isInSquare(sql`cell`, sql`quarter.id`)} group by 1, 2
          union all
          select plant_id, season_mask, -sign, -sign * x, -sign * y from ${mapChanges}
          where ${isInSquare(sql`cell`, sql`quarter.id`)}
        ) counted ${underEachMonth} where (select not ${hasOwnTallies})
        offset 0
      ) part`),
  );
}
