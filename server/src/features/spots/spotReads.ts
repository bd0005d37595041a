import { and, eq, type SQL } from "drizzle-orm";
import { notFound } from "@/core/api/errors";
import type { Spot } from "@/core/api/spots";
import type { Db, Tx } from "../../db/database";
import { spots, type SpotRow } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import { canSeeSpot } from "../../policy/spotSight";
import { spotFinder } from "./spotFinder";
import { spotSelection, toSpot } from "./spotView";

interface SpotSearch {
  where: SQL | undefined;
  orderBy?: SQL[];
  limit: number;
  /** Set only by the admins' review list, which has a rule of its own. */
  sight?: SQL;
}

/** The matching spots that the viewer can see. */
export async function listSpots(
  db: Db,
  viewerId: string | null,
  { where, orderBy = [], limit, sight = canSeeSpot(viewerId) }: SpotSearch,
): Promise<Spot[]> {
  const rows = await db
    .select(spotSelection(viewerId))
    .from(spots)
    .leftJoin(users, eq(users.id, spots.authorId))
    .where(and(where, sight))
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(toSpot);
}

export const findSpots = spotFinder(
  (db, isWanted, viewer) =>
    db
      .select(spotSelection(viewer))
      .from(spots)
      .leftJoin(users, eq(users.id, spots.authorId))
      .where(isWanted)
      .prepare("find_spots"),
  toSpot,
);

export async function getSpot(db: Db, viewerId: string | null, id: string): Promise<Spot> {
  const [spot] = (await findSpots(db, viewerId, [id])).values();
  if (!spot) throw notFound("spot");
  return spot;
}

/** A spot that the viewer can see, held unchanged until the transaction ends. Lock its user first. */
export async function lockSpot(tx: Tx, viewerId: string, id: string): Promise<SpotRow> {
  const [spot] = await tx
    .select()
    .from(spots)
    .where(and(eq(spots.id, id), canSeeSpot(viewerId)))
    .for("no key update");
  if (!spot) throw notFound("spot");
  return spot;
}
