import { z } from "zod";
import { userSchema } from "./account";
import type { Endpoints } from "./endpoint";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

const EMAIL_MESSAGE = "Enter an email address, such as name@example.com.";
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`;

export const emailField = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .check(z.email({ pattern: z.regexes.html5Email, error: EMAIL_MESSAGE, abort: true }))
  .regex(/@.+\./, EMAIL_MESSAGE);

export const codeField = z
  .string(CODE_MESSAGE)
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE);

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.output<typeof signedInSchema>;

export const authApi = {
  requestCode: {
    method: "post",
    path: "/auth/code",
    summary: "Mail a sign-in code",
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
  signOut: {
    method: "delete",
    path: "/auth/session",
    summary: "Revoke this device's token and push registration",
    access: "account",
  },
} as const satisfies Endpoints;
