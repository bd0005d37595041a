import { eq } from "drizzle-orm";
import { z } from "zod";
import { handleField } from "@/core/api/account";
import type { SignedIn } from "@/core/api/auth";
import { DAY_MS, shiftedBy } from "@/core/time";
import type { Context } from "@/server/src/context";
import { users } from "@/server/src/db/tables/users";
import { accountIdFor, createSession } from "@/server/src/features/auth/sessions";

export const testLoginSchema = z.object({ handle: handleField, isPremium: z.boolean().optional() });

export function testEmail(handle: string): string {
  return `${handle.toLowerCase()}@plumward.test`;
}

/** Signs in with no mailed code, making the account if it is new. */
export async function signInForTesting(
  context: Context,
  { handle, isPremium }: z.output<typeof testLoginSchema>,
): Promise<SignedIn> {
  const id = await accountIdFor(context, testEmail(handle));
  const now = context.now();
  await context.db
    .update(users)
    .set({
      handle,
      termsAcceptedAt: now,
      premiumUntil: isPremium ? shiftedBy(now, 365 * DAY_MS) : undefined,
    })
    .where(eq(users.id, id));
  return createSession(context, id);
}
