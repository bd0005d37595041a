import { randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";
import { fieldRefusal, type Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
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

export function idInUse(): Refusal {
  return fieldRefusal("id", t("That id is already in use."), "conflict");
}

/**
 * Runs `make`, limits and quota included, only the first time that this user sends the id, and
 * returns the id. `make` inserts with `onConflictDoNothing` and returns the inserted rows.
 */
export async function makeOnce(
  lock: UserLock,
  callerId: string | undefined,
  make: (id: string) => Promise<unknown[]>,
): Promise<string> {
  const id = callerId ?? randomUUID();
  if (!(await isFirstDelivery(lock, id))) return id;
  // Taking the id of another's deleted thing would take over the links that were shared to it.
  const wasAnothers = (await lock.tx.$count(clientWrites, eq(clientWrites.id, id))) > 1;
  if (wasAnothers || (await make(id)).length === 0) throw idInUse();
  return id;
}

export async function wasDelivered({ tx, user }: UserLock, id: string): Promise<boolean> {
  const isThisWrite = and(eq(clientWrites.userId, user.id), eq(clientWrites.id, id));
  return (await tx.$count(clientWrites, isThisWrite)) > 0;
}
