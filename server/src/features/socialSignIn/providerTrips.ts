import { and, eq, gt } from "drizzle-orm";
import * as oidc from "openid-client";
import { emailField } from "@/core/api/auth";
import { notFound } from "@/core/api/errors";
import { socialReturnUrl, type ProviderName, type SocialStart } from "@/core/api/socialSignIn";
import { MINUTE_MS, shiftedBy } from "@/core/time";
import type { Context } from "../../context";
import { signInTickets, signInTrips } from "../../db/tables/identities";
import { digest } from "../../policy/digest";
import type { Provider, Providers } from "./providers";

export const CALLBACK_PATH = "/auth/callback";
const LIFE_MS = 10 * MINUTE_MS;

function requireProvider(providers: Providers, name: ProviderName): Provider {
  const provider = providers[name];
  if (!provider) throw notFound("sign-in");
  return provider;
}

function failureUrl({ log }: Context, returnUrl: string, err: unknown): string {
  log.warn({ err }, "A social sign-in failed");
  return `${returnUrl}?failure=1`;
}

/** Returns where to send the browser: the provider's page, or back to the app. */
export async function beginTrip(
  context: Context,
  providers: Providers,
  start: SocialStart,
): Promise<string> {
  const { db, now, settings } = context;
  const provider = requireProvider(providers, start.provider);
  const returnUrl = socialReturnUrl(start.returnTo, settings.PUBLIC_URL);
  try {
    const client = await provider.connect();
    const [state, nonce, pkceVerifier] = [
      oidc.randomState(),
      oidc.randomNonce(),
      oidc.randomPKCECodeVerifier(),
    ];
    await db.insert(signInTrips).values({
      ...start,
      stateHash: digest(state),
      nonce,
      pkceVerifier,
      returnUrl,
      expiresAt: shiftedBy(now(), LIFE_MS),
    });
    const pkce = {
      code_challenge: await oidc.calculatePKCECodeChallenge(pkceVerifier),
      code_challenge_method: "S256",
    };
    return oidc.buildAuthorizationUrl(client, {
      redirect_uri: settings.PUBLIC_URL + CALLBACK_PATH,
      scope: "openid email",
      state,
      nonce,
      ...(client.serverMetadata().supportsPKCE() && pkce),
      ...provider.extraParameters,
    }).href;
  } catch (error) {
    return failureUrl(context, returnUrl, error);
  }
}

async function issueTicket(
  { db, now, settings }: Context,
  provider: Provider,
  trip: typeof signInTrips.$inferSelect,
  answer: URLSearchParams,
): Promise<string> {
  const client = await provider.connect();
  const tokens = await oidc.authorizationCodeGrant(
    client,
    new URL(`${settings.PUBLIC_URL}${CALLBACK_PATH}?${answer}`),
    {
      expectedState: String(answer.get("state")),
      expectedNonce: trip.nonce,
      pkceCodeVerifier: client.serverMetadata().supportsPKCE() ? trip.pkceVerifier : undefined,
    },
  );
  const claims = tokens.claims();
  if (!claims) throw new Error("The provider sent no ID token.");

  // Apple may send the word as a string.
  const isVerified = String(claims.email_verified) === "true";
  const ticket = oidc.randomState();
  await db.insert(signInTickets).values({
    ticketHash: digest(ticket),
    challenge: trip.challenge,
    provider: trip.provider,
    subject: claims.sub,
    email: isVerified ? emailField.safeParse(claims.email).data : null,
    isEmailVouchedFor: provider.vouchesFor(claims),
    refreshToken: tokens.refresh_token,
    expiresAt: shiftedBy(now(), LIFE_MS),
  });
  return ticket;
}

/**
 * Checks the provider's answer and returns the way back to the app. That address holds a ticket
 * and not the bearer token, since another app could claim our URL scheme.
 */
export async function finishTrip(
  context: Context,
  providers: Providers,
  answer: URLSearchParams,
): Promise<string> {
  const { db, now, settings } = context;
  const [trip] = await db
    .delete(signInTrips)
    .where(
      and(
        eq(signInTrips.stateHash, digest(answer.get("state") ?? "")),
        gt(signInTrips.expiresAt, now()),
      ),
    )
    .returning();
  if (!trip)
    return failureUrl(
      context,
      socialReturnUrl("web", settings.PUBLIC_URL),
      new Error("The state is unknown."),
    );
  return issueTicket(context, requireProvider(providers, trip.provider), trip, answer).then(
    (ticket) => `${trip.returnUrl}?ticket=${ticket}`,
    (error: unknown) => failureUrl(context, trip.returnUrl, error),
  );
}
