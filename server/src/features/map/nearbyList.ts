import { z } from "zod";
import { idField } from "@/core/api/fields";
import type { NearbyPage } from "@/core/api/map";
import type { PageQuery } from "@/core/api/paging";
import { totalCount } from "@/core/clustering/spotSums";
import { bboxAround } from "@/core/geo";
import type { Db } from "../../db/database";
import { readCursor, toPage } from "../../db/paging";
import { findSpots } from "../spots/spotReads";
import { countInArea } from "./areaCounts";
import type { MapIndex } from "./mapIndex";
import { findNearestSquares, type NearbySearch } from "./nearestSquares";
import type { Rank } from "./rangeScans";
import { finestLevelFor, keyRange, squaresOver, TOP_SQUARES } from "./squares";

export const BEFORE_ALL: Rank = { distanceM: -1, id: "00000000-0000-0000-0000-000000000000" };

const cursorSchema = z
  .tuple([z.coerce.number().min(0), idField])
  .transform(([distanceM, id]) => ({ distanceM, id }));

export async function rankNearest(
  index: MapIndex,
  search: NearbySearch,
  after: Rank,
  limit: number,
): Promise<Rank[]> {
  // Spots can go between the count and the scan. Only then is there a second, wider turn.
  for (let wanted = limit; ; wanted *= 2) {
    const { squares, reachM } = await findNearestSquares(index, search, after.distanceM, wanted);
    const ranks = await index.listNearest(search, squares.map(keyRange), after, limit);
    if ((ranks[limit - 1]?.distanceM ?? Infinity) <= reachM) return ranks;
  }
}

async function countAll(index: MapIndex, search: NearbySearch): Promise<number> {
  const box =
    search.radiusM === undefined ? search.bbox : bboxAround(search.origin, search.radiusM);
  const around = box ? squaresOver(box, finestLevelFor(box, 9), 1) : TOP_SQUARES;
  return totalCount(await countInArea(index, search, around));
}

export async function listNearby(
  db: Db,
  index: MapIndex,
  search: NearbySearch,
  { cursor, limit }: PageQuery,
): Promise<NearbyPage> {
  const after = cursor === undefined ? BEFORE_ALL : readCursor(cursor, cursorSchema);
  const { items: ranks, nextCursor } = toPage(
    await rankNearest(index, search, after, limit + 1),
    limit,
    ({ distanceM, id }) => [distanceM, id],
  );
  const isWholeList = cursor === undefined && nextCursor === null;
  const ids = ranks.map(({ id }) => id);
  const [spotById, total] = await Promise.all([
    findSpots(db, search.viewerId, ids),
    isWholeList ? ranks.length : countAll(index, search),
  ]);
  const items = ranks.flatMap(({ id, distanceM }) => {
    const spot = spotById.get(id);
    return spot ? { ...spot, distanceM } : [];
  });
  return { items, nextCursor, total };
}
