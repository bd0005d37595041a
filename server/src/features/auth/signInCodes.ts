import { randomBytes, randomInt } from "node:crypto";
import { and, eq, gt, lt, lte } from "drizzle-orm";
import { ipKeyGenerator } from "express-rate-limit";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES, signInLinkPath } from "@/core/api/auth";
import { fieldRefusal, Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";
import { HOUR_MS, MINUTE_MS, shiftedBy } from "@/core/time";
import type { Context } from "../../context";
import { signInCodes, signInLinks } from "../../db/tables/sessions";
import type { Mail } from "../../mailer";
import { countAttempt, refundAttempt, type HourlyLimit } from "../../policy/attempts";
import { digest } from "../../policy/digest";
import { linkHashOf } from "./signInLinks";

const MAX_WRONG_TRIES = 5;
const CODES_PER_HOUR = { email: 5, network: 200 };

function codeMail(to: string, code: string, linkUrl: string): Mail {
  return {
    to,
    subject: t("{code} is your Plumward code", { code }),
    text: [
      t("Enter {code} in Plumward to sign in. It works once, for {count} minutes.", {
        code,
        count: SIGN_IN_CODE_MINUTES,
      }),
      t("Or sign in with this link. It works once, for an hour, even if the code is refused:"),
      linkUrl,
      t("Pass neither on to anyone. If you did not ask to sign in, you can ignore this email."),
    ].join("\n\n"),
  };
}

export async function sendCode(context: Context, email: string, callerIp: string): Promise<void> {
  const { db, now, mailer, settings, log } = context;
  if (!mailer)
    throw new Refusal(
      "unavailable",
      t("Mail is not set up on this server, so no code can be sent."),
    );
  const networkLimit: HourlyLimit = {
    key: `code from:${ipKeyGenerator(callerIp)}`,
    tries: CODES_PER_HOUR.network * settings.RATE_LIMIT_FACTOR,
    message: t("Too many codes were requested from this network. Try again in an hour."),
  };
  const emailLimit: HourlyLimit = {
    key: `code for:${email}`,
    tries: CODES_PER_HOUR.email,
    field: "email",
    message: t(
      "Too many codes were requested for this address. Sign in with the link in the newest email from Plumward, or try again in an hour.",
    ),
  };
  await countAttempt(db, networkLimit, now());
  await countAttempt(db, emailLimit, now());

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  const link = { email, secret: randomBytes(32).toString("hex") };
  const mail = codeMail(email, code, settings.PUBLIC_URL + signInLinkPath(link));
  // Mailed before it is stored: a failed mail is not counted, so it must leave no code to guess.
  await mailer.send(mail).catch(async (err: unknown) => {
    log.error({ err }, "A sign-in code could not be mailed");
    await refundAttempt(db, emailLimit);
    throw new Refusal(
      "unavailable",
      t("The code could not be sent. Check the address and try again."),
    );
  });
  const fresh = {
    codeHash: digest(email + code),
    wrongTries: 0,
    expiresAt: shiftedBy(now(), SIGN_IN_CODE_MINUTES * MINUTE_MS),
  };
  await db.insert(signInLinks).values({
    linkHash: linkHashOf(link),
    codeHash: fresh.codeHash,
    expiresAt: shiftedBy(now(), HOUR_MS),
  });
  await db
    .insert(signInCodes)
    .values({ emailHash: digest(email), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: fresh });
}

/** Uses up the address's code, or counts a wrong try and refuses. */
export async function redeemCode({ db, now }: Context, email: string, code: string): Promise<void> {
  const isForEmail = eq(signInCodes.emailHash, digest(email));
  // The refusal is thrown after the transaction, so that the wrong try stays counted.
  const problem = await db.transaction(async (tx) => {
    const [live] = await tx
      .select()
      .from(signInCodes)
      .where(
        and(
          isForEmail,
          gt(signInCodes.expiresAt, now()),
          lt(signInCodes.wrongTries, MAX_WRONG_TRIES),
        ),
      )
      .for("update");
    if (!live)
      return t("That code no longer works. Use the link in the email, or ask for a new code.");
    if (live.codeHash !== digest(email + code)) {
      await tx
        .update(signInCodes)
        .set({ wrongTries: live.wrongTries + 1 })
        .where(isForEmail);
      return t("That code is wrong. Check the newest email.");
    }
    await tx.delete(signInCodes).where(isForEmail);
    await tx.delete(signInLinks).where(eq(signInLinks.codeHash, live.codeHash));
    return null;
  });
  if (problem) throw fieldRefusal("code", problem);
}

export async function deleteExpiredCodes({ db, now }: Context): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now()));
  await db.delete(signInLinks).where(lte(signInLinks.expiresAt, now()));
}
