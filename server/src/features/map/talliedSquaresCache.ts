import { sql } from "drizzle-orm";
import { SECOND_MS } from "@/core/time";
import type { Db } from "../../db/database";
import { mapSquares } from "../../db/tables/mapCounts";

/** About how many public spots each tallied square holds, by its id. */
export type SpotCountBySquare = ReadonlyMap<number, number>;

/** A process's recent knowledge of which squares are tallied. It plans reads and never answers one. */
export interface TalliedSquaresCache {
  read(): Promise<SpotCountBySquare>;
  forget(): void;
}

const KEPT_FOR_MS = 10 * SECOND_MS;

async function loadSpotCounts(db: Db): Promise<SpotCountBySquare> {
  const [{ pairs }] = await db
    .select({ pairs: sql<[number, number][] | null>`to_json(array_agg(array[id, count]))` })
    .from(mapSquares);
  return new Map(pairs);
}

export function cacheTalliedSquares(db: Db): TalliedSquaresCache {
  let kept: { spotCounts: Promise<SpotCountBySquare>; until: number } | undefined;
  const forget = (): void => (kept = undefined);
  return {
    forget,
    read() {
      if (!kept || performance.now() > kept.until) {
        kept = { spotCounts: loadSpotCounts(db), until: performance.now() + KEPT_FOR_MS };
        kept.spotCounts.catch(forget);
      }
      return kept.spotCounts;
    },
  };
}
