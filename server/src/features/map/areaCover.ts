import { sql } from "drizzle-orm";
import type { Db } from "../../db/database";
import { mapSquares } from "../../db/tables/mapCounts";
import { arrayText, given } from "./searchSql";
import { areaHolds, areaTouches, hasArea, type SpotSearch } from "./spotSearch";
import type { AskedSquare } from "./squareCounts";
import { boundsOf, quartersOf, squareId, type Square } from "./squares";
import { isInSquare } from "./squareSql";

/**
 * The parts of some squares that lie in a search's area. A tally is no use where the area's edge
 * runs through it, so crowded squares on the rim are split until each is quick to scan.
 */
export type CoverArea = (search: SpotSearch, squares: Square[]) => Promise<AskedSquare[]>;

function withinArea(search: SpotSearch, squares: Square[]): AskedSquare[] {
  return squares.flatMap((square) => {
    const bounds = boundsOf(square);
    return areaTouches(search, bounds) ? { ...square, isOnRim: !areaHolds(search, bounds) } : [];
  });
}

export function areaCoverer(db: Db): CoverArea {
  const listCrowded = db
    .select({ ids: sql<number[] | null>`json_agg(crowded.id)` })
    .from(
      sql`unnest(${given("rim", "int8[]")}) rim (id), lateral (
        select id from ${mapSquares} where ${isInSquare(sql`id`, sql`rim.id`)} offset 0
      ) crowded`,
    )
    .prepare("list_crowded_squares");

  return async (search, squares) => {
    if (!hasArea(search)) return squares;
    const touched = withinArea(search, squares);
    const rim = arrayText(touched.filter(({ isOnRim }) => isOnRim).map(squareId));
    const [{ ids }] = await listCrowded.execute({ rim });
    const crowded = new Set(ids);
    const split = (square: AskedSquare): AskedSquare[] =>
      square.isOnRim && crowded.has(squareId(square))
        ? withinArea(search, quartersOf(square)).flatMap(split)
        : [square];
    return touched.flatMap(split);
  };
}
