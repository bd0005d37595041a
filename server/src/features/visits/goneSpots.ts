import { and, eq, inArray, sql } from "drizzle-orm";
import { Refusal } from "@/core/api/errors";
import type { Page, PageQuery } from "@/core/api/paging";
import type { GoneCase } from "@/core/api/visits";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { spots } from "../../db/tables/spots";
import { visits } from "../../db/tables/visits";
import type { Viewer } from "../../http/route";
import { withUserLock } from "../../policy/userLock";
import { listNewestSpots } from "../spots/newestSpots";
import { eraseSpots, reverseRecentPin } from "../spots/spotDeletion";
import { lockSpot } from "../spots/spotReads";
import { ofLastVisit, refreshLastVisits } from "./lastVisits";
import { readVisits } from "./visitReads";

const waitsForAdmins = sql`(${spots.isListed} and ${spots.authorId} is null and ${spots.lastState} = 'gone')`;

export function countGoneCases(db: Db): Promise<number> {
  return db.$count(spots, waitsForAdmins);
}

export async function listGoneCases(
  db: Db,
  admin: Viewer,
  query: PageQuery,
): Promise<Page<GoneCase>> {
  const { items, nextCursor } = await listNewestSpots(db, admin.id, waitsForAdmins, query);
  const isLastOfOne = and(
    inArray(
      spots.id,
      items.map(({ id }) => id),
    ),
    eq(visits.id, ofLastVisit(sql`${visits.id}`)),
  );
  const lastVisits = await readVisits(db, admin, isLastOfOne, query.limit);
  return {
    nextCursor,
    items: items.flatMap((spot) =>
      lastVisits.filter(({ spotId }) => spotId === spot.id).map((visit) => ({ spot, visit })),
    ),
  };
}

export function answerGone(
  context: Context,
  viewer: Viewer,
  spotId: string,
  isGone: boolean,
): Promise<void> {
  return withUserLock(context, viewer.id, async (lock) => {
    const { tx, now } = lock;
    const spot = await lockSpot(tx, viewer.id, spotId);
    if (spot.authorId === null ? !viewer.isAdmin : spot.authorId !== viewer.id) {
      throw new Refusal(
        "forbidden",
        t("Only its author, or an admin if it has none, can say whether a spot is gone."),
      );
    }
    if (!isGone) {
      await tx
        .update(visits)
        .set({ isDenied: true })
        .where(and(eq(visits.spotId, spotId), eq(visits.state, "gone")));
      return refreshLastVisits(tx, [spotId]);
    }
    if (spot.lastState !== "gone")
      throw new Refusal("conflict", t("The latest visit no longer says that this spot is gone."));
    await eraseSpots(tx, [spotId], now);
    if (spot.authorId) await reverseRecentPin(lock, spot);
  });
}
