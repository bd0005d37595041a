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
import { BEFORE_ALL, type Rank } from "./rangeScans";
import { areaTouches } from "./spotSearch";
import {
  boundsOf,
  finestLevelFor,
  keyRange,
  squaresOver,
  TOP_SQUARES,
  type Square,
} from "./squares";

/** Measuring the distance to this many costs about as much as the counts that would narrow them down. */
const MOST_TALLIED_SPOTS_SCANNED = 1500;

interface Ranking {
  ranks: Rank[];
  total: number;
}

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

function squaresOverArea(search: NearbySearch, maxSquares: number): Square[] {
  const box =
    search.radiusM === undefined ? search.bbox : bboxAround(search.origin, search.radiusM);
  const around = box ? squaresOver(box, finestLevelFor(box, maxSquares), 1) : TOP_SQUARES;
  return around.filter((square) => areaTouches(search, boundsOf(square)));
}

/** A first page and its total from one scan. Null for an area with too many spots for that. */
async function rankWholeArea(
  index: MapIndex,
  search: NearbySearch,
  limit: number,
): Promise<Ranking | null> {
  const spotCounts = await index.talliedSquares.read();
  const squares = squaresOverArea(search, 16);
  const talliedSpots = squares.reduce((sum, { id }) => sum + (spotCounts.get(id) ?? 0), 0);
  if (talliedSpots > MOST_TALLIED_SPOTS_SCANNED) return null;
  const ranks = await index.listNearestOfAll(search, squares.map(keyRange), limit);
  return { ranks, total: ranks[0]?.total ?? 0 };
}

async function rankOutwards(
  index: MapIndex,
  search: NearbySearch,
  after: Rank,
  limit: number,
): Promise<Ranking> {
  const ranks = await rankNearest(index, search, after, limit);
  if (after === BEFORE_ALL && ranks.length < limit) return { ranks, total: ranks.length };
  return { ranks, total: totalCount(await countInArea(index, search, squaresOverArea(search, 9))) };
}

export async function listNearby(
  db: Db,
  index: MapIndex,
  search: NearbySearch,
  { cursor, limit }: PageQuery,
): Promise<NearbyPage> {
  const after = cursor === undefined ? BEFORE_ALL : readCursor(cursor, cursorSchema);
  const { ranks, total } =
    (after === BEFORE_ALL && (await rankWholeArea(index, search, limit + 1))) ||
    (await rankOutwards(index, search, after, limit + 1));
  const page = toPage(ranks, limit, ({ distanceM, id }) => [distanceM, id]);
  const ids = page.items.map(({ id }) => id);
  const spotById = await findSpots(db, search.viewerId, ids);
  const items = page.items.flatMap(({ id, distanceM }) => {
    const spot = spotById.get(id);
    return spot ? Object.assign(spot, { distanceM }) : [];
  });
  return { items, nextCursor: page.nextCursor, total };
}
