import { z } from "zod";
import { t } from "../i18n";
import { userSchema } from "./account";
import type { Endpoints } from "./endpoint";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

const emailMessage = (): string => t("Enter an email address, such as name@example.com.");
const codeMessage = (): string =>
  t("Enter the {count} digits from the email.", { count: SIGN_IN_CODE_LENGTH });

export const emailField = z
  .string({ error: emailMessage })
  .trim()
  .toLowerCase()
  .max(254, { error: emailMessage, abort: true })
  .check(z.email({ pattern: z.regexes.html5Email, error: emailMessage, abort: true }))
  .regex(/@.+\./, { error: emailMessage });

export const codeField = z
  .string({ error: codeMessage })
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), { error: codeMessage });

export const brokenLinkMessage = (): string =>
  t("This link is incomplete. Open it straight from the email.");

const signInLinkSchema = z.object({
  email: emailField,
  secret: z
    .string({ error: brokenLinkMessage })
    .regex(/^[0-9a-f]{64}$/, { error: brokenLinkMessage }),
});

export type SignInLink = z.output<typeof signInLinkSchema>;

export function signInLinkPath({ email, secret }: SignInLink): string {
  return `/sign-in/link?email=${encodeURIComponent(email)}&secret=${secret}`;
}

export function readSignInLink({ email, secret }: Partial<SignInLink>): SignInLink | undefined {
  // Some mail programs decode the link, and a "+" in the address then arrives as a space.
  return signInLinkSchema.safeParse({ email: String(email).replaceAll(" ", "+"), secret }).data;
}

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.output<typeof signedInSchema>;

export const authApi = {
  requestCode: {
    method: "post",
    path: "/auth/code",
    summary: "Mail a sign-in code, and a link that does the same",
    access: "guest",
    body: z.object({ email: emailField }),
  },
  verifyCode: {
    method: "post",
    path: "/auth/verify",
    summary: "Trade a mailed code for a bearer token",
    access: "guest",
    body: z.object({ email: emailField, code: codeField }),
    response: signedInSchema,
  },
  verifyLink: {
    method: "post",
    path: "/auth/link",
    summary: "Trade the query of a mailed link for a bearer token, unless already signed in",
    access: "guest",
    body: signInLinkSchema,
    response: signedInSchema,
  },
  signOut: {
    method: "delete",
    path: "/auth/session",
    summary: "Revoke this device's token and push registration",
    access: "account",
  },
} as const satisfies Endpoints;
