import { z } from "zod";
import { t } from "../i18n";
import { codeField, signedInSchema } from "./auth";
import type { Endpoints } from "./endpoint";
import { pageOf } from "./paging";

export const PROVIDERS = ["apple", "google"] as const;
export type ProviderName = (typeof PROVIDERS)[number];

/** The page, outside the API, that sends a browser on to the provider. */
export const SOCIAL_START_PATH = "/auth/start";

export const socialStartQuery = z.object({
  provider: z.enum(PROVIDERS),
  /** The SHA-256, in hex, of a verifier that only the app knows. */
  challenge: z.string().regex(/^[0-9a-f]{64}$/),
  returnTo: z.enum(["phone", "web"]),
});

export type SocialStart = z.output<typeof socialStartQuery>;

/** Where the browser lands afterwards, with a `ticket` or a `failure` in the query. */
export function socialReturnUrl(returnTo: SocialStart["returnTo"], serverUrl: string): string {
  return returnTo === "phone" ? "plumward://sign-in" : `${serverUrl}/sign-in`;
}

const secretField = z
  .string()
  .regex(/^[\w-]{16,200}$/, { error: () => t("That sign-in is not valid.") });
const ticketClaimSchema = z.object({
  ticket: secretField,
  verifier: secretField,
  code: codeField.optional(),
});
export type TicketClaim = z.output<typeof ticketClaimSchema>;

const redemptionSchema = z.union([
  signedInSchema,
  z.object({
    emailToConfirm: z.string().describe("Request a code for it, and redeem again with that"),
  }),
]);
export type Redemption = z.output<typeof redemptionSchema>;

export const socialSignInApi = {
  listProviders: {
    method: "get",
    path: "/auth/providers",
    summary: "The social sign-ins that this server has set up",
    access: "guest",
    response: pageOf(z.enum(PROVIDERS)),
  },
  redeemTicket: {
    method: "post",
    path: "/auth/ticket",
    summary: "Trade the ticket of a social sign-in for a bearer token",
    access: "guest",
    body: ticketClaimSchema,
    response: redemptionSchema,
  },
} as const satisfies Endpoints;
