import { and, eq, sql, type SQL } from "drizzle-orm";
import { notFound } from "@/core/api/errors";
import type { Spot } from "@/core/api/spots";
import type { Db, Tx } from "../../db/database";
import { spots, type SpotRow } from "../../db/tables/spots";
import { users } from "../../db/tables/users";
import { canSeeSpot } from "../../policy/spotSight";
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

type SpotFinder = (viewerId: string | null, ids: string[]) => Promise<Spot[]>;

/** Building and planning this read costs several times as much as running it. */
function prepareFinder(db: Db): SpotFinder {
  // The subselects hide the values from the planner, so that PostgreSQL keeps one plan.
  const viewer = sql`(select ${sql.placeholder("viewerId")}::uuid)`;
  const isWanted = sql`${spots.id} = any((select ${sql.placeholder("ids")}::uuid[])::uuid[])`;
  const query = db
    .select(spotSelection(viewer))
    .from(spots)
    .leftJoin(users, eq(users.id, spots.authorId))
    .where(and(isWanted, canSeeSpot(viewer)))
    .prepare("find_spots");
  return async (viewerId, ids) => (await query.execute({ viewerId, ids })).map(toSpot);
}

/** Each transaction would prepare its own, so frequent writes read their answer after committing. */
const finders = new WeakMap<Db, SpotFinder>();

/** Those of `ids` that the viewer can see. */
export async function findSpots(
  db: Db,
  viewerId: string | null,
  ids: string[],
): Promise<Map<string, Spot>> {
  if (ids.length === 0) return new Map();
  const find = finders.get(db) ?? prepareFinder(db);
  finders.set(db, find);
  return new Map((await find(viewerId, ids)).map((spot) => [spot.id, spot]));
}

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
