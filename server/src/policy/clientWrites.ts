import { clientWrites } from "../db/tables/limits";
import type { UserLock } from "./userLock";

/** Records a write's uuid. False if this user's write with that uuid was accepted before. */
export async function isFirstDelivery({ tx, user }: UserLock, id: string): Promise<boolean> {
  const added = await tx
    .insert(clientWrites)
    .values({ userId: user.id, id })
    .onConflictDoNothing()
    .returning();
  return added.length > 0;
}
