import { and, eq, gt } from "drizzle-orm";
import type { SignInLink } from "@/core/api/auth";
import { Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import type { Context } from "../../context";
import { signInCodes, signInLinks } from "../../db/tables/sessions";
import { digest } from "../../policy/digest";

/** The address is part of it, so a link that is altered to name another one is worthless. */
export function linkHashOf({ email, secret }: SignInLink): string {
  return digest(`${email} ${secret}`);
}

/** Uses up the link, and the code that was mailed with it. Its secret is too long to guess. */
export async function redeemLink({ db, now }: Context, link: SignInLink): Promise<void> {
  const [used] = await db
    .delete(signInLinks)
    .where(and(eq(signInLinks.linkHash, linkHashOf(link)), gt(signInLinks.expiresAt, now())))
    .returning();
  if (!used)
    throw new Refusal("invalid", t("This link has been used, or is more than an hour old."));
  await db.delete(signInCodes).where(eq(signInCodes.codeHash, used.codeHash));
}
