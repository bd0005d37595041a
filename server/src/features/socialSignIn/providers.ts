import { SignJWT } from "jose";
import * as oidc from "openid-client";
import { z } from "zod";
import type { ProviderName } from "@/core/api/socialSignIn";
import type { Context } from "../../context";
import { appleKeySetting, neededSetting, parseSettingGroup } from "../../settingFields";

export interface Provider {
  connect(): Promise<oidc.Configuration>;
  extraParameters: Record<string, string>;
  /** Whether the provider controls this verified address, so that it can stand in for a mailed code. */
  vouchesFor(claims: oidc.IDToken): boolean;
}

/** Null for a provider that is not set up. */
export type Providers = Record<ProviderName, Provider | null>;

const issuerSetting = z
  .string()
  .regex(/^(https:\/\/|http:\/\/127\.0\.0\.1:)/, "Use an https address.");

const googleSettings = z.object({
  GOOGLE_CLIENT_ID: neededSetting,
  GOOGLE_CLIENT_SECRET: neededSetting,
  GOOGLE_ISSUER: issuerSetting.default("https://accounts.google.com"),
});

const appleSettings = z.object({
  APPLE_CLIENT_ID: neededSetting,
  APPLE_KEY_ID: neededSetting,
  APPLE_KEY_FILE: appleKeySetting,
  IOS_TEAM_ID: neededSetting.toUpperCase(),
  APPLE_ISSUER: issuerSetting.default("https://appleid.apple.com"),
});

function discover(
  { fetch }: Context,
  issuer: string,
  clientId: string,
  secret: string,
): Promise<oidc.Configuration> {
  // Non-repudiation checks are the library's name for verifying the ID token's signature.
  const execute = [oidc.enableNonRepudiationChecks];
  if (issuer.startsWith("http:")) execute.push(oidc.allowInsecureRequests);
  return oidc.discovery(new URL(issuer), clientId, secret, undefined, {
    execute,
    timeout: 10,
    [oidc.customFetch]: fetch as oidc.CustomFetch,
  });
}

function google(context: Context): Provider | null {
  const settings = parseSettingGroup("GOOGLE_CLIENT_ID", googleSettings, context.environment);
  return (
    settings && {
      connect: () =>
        discover(
          context,
          settings.GOOGLE_ISSUER,
          settings.GOOGLE_CLIENT_ID,
          settings.GOOGLE_CLIENT_SECRET,
        ),
      // Otherwise Google signs in with the account that the browser last used, without asking.
      extraParameters: { prompt: "select_account" },
      // Any other address may have changed hands since Google verified it.
      vouchesFor: ({ email, hd }) => /@gmail\.com$/i.test(String(email)) || Boolean(hd),
    }
  );
}

function apple(context: Context): Provider | null {
  const settings = parseSettingGroup("APPLE_CLIENT_ID", appleSettings, context.environment);
  return (
    settings && {
      async connect() {
        const secret = await new SignJWT()
          .setProtectedHeader({ alg: "ES256", kid: settings.APPLE_KEY_ID })
          .setIssuer(settings.IOS_TEAM_ID)
          .setSubject(settings.APPLE_CLIENT_ID)
          .setAudience(settings.APPLE_ISSUER)
          .setIssuedAt()
          .setExpirationTime("5m")
          .sign(settings.APPLE_KEY_FILE);
        return discover(context, settings.APPLE_ISSUER, settings.APPLE_CLIENT_ID, secret);
      },
      // Apple gives the email address only by a form post.
      extraParameters: { response_mode: "form_post" },
      vouchesFor: () => true,
    }
  );
}

export function setUpProviders(context: Context): Providers {
  return { apple: apple(context), google: google(context) };
}
