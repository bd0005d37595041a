import { PIN_REVERSAL_MS, type Spot } from "@/core/api/spots";
import type { Context } from "../../context";
import type { Tx } from "../../db/database";
import { KEEP_LISTING } from "../../db/listings";
import { positionColumns } from "../../db/spotGrid";
import { isAmong } from "../../db/statementValues";
import { corrections } from "../../db/tables/corrections";
import { inboxItems } from "../../db/tables/inbox";
import { photos } from "../../db/tables/photos";
import { comments, likes, ratings } from "../../db/tables/reactions";
import { reports } from "../../db/tables/reports";
import { spotAnnouncements, spots, type SpotRow } from "../../db/tables/spots";
import { visits } from "../../db/tables/visits";
import { reverseGrant } from "../../policy/ledger";
import { withUserLock, type UserLock } from "../../policy/userLock";
import { getSpot } from "./spotReads";
import { lockOwnSpot } from "./spotWrites";

/** Erases what the spots said and where they were. Their ids stay taken, so that no retry revives one. */
export async function eraseSpots(tx: Tx, ids: string[], now: Date): Promise<void> {
  const blank = {
    ...positionColumns({ lat: 0, lng: 0 }),
    description: "",
    plantId: null,
    plantName: null,
    lastState: null,
    lastSeenOn: null,
    withdrawnFrom: null,
    importId: null,
    importKey: null,
    ...KEEP_LISTING,
  };
  await tx
    .update(spots)
    .set({ ...blank, status: "deleted", visibility: "private", groupId: null, updatedAt: now })
    .where(isAmong(spots.id, ids));
  for (const table of [
    photos,
    comments,
    likes,
    ratings,
    reports,
    spotAnnouncements,
    visits,
    corrections,
    inboxItems,
  ]) {
    await tx.delete(table).where(isAmong(table.spotId, ids));
  }
}

export async function reverseRecentPin(authorLock: UserLock, spot: SpotRow): Promise<void> {
  const ageMs = authorLock.now.getTime() - spot.createdAt.getTime();
  if (ageMs < PIN_REVERSAL_MS) await reverseGrant(authorLock, "pin", spot.id);
}

export function deleteSpot(context: Context, authorId: string, id: string): Promise<Spot> {
  return withUserLock(context, authorId, async (lock) => {
    const row = await lockOwnSpot(lock, id);
    const spot = await getSpot(lock.tx, authorId, id);
    await eraseSpots(lock.tx, [id], lock.now);
    await reverseRecentPin(lock, row);
    return spot;
  });
}
