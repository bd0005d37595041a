import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { maybeCompleteAuthSession, openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import {
  SOCIAL_START_PATH,
  socialReturnUrl,
  type ProviderName,
  type SocialStart,
  type TicketClaim,
} from "@/core/api/socialSignIn";
import { t } from "@/core/i18n";
import { ApiError } from "../api/apiError";
import { SERVER_URL } from "../api/serverUrl";
import { newClientId } from "../clientId";

// In a browser the provider returns to a pop-up, which this hands back to the window that opened it.
maybeCompleteAuthSession();

/** Takes the user through the provider's own pages. Null if they back out. */
export async function visitProvider(provider: ProviderName): Promise<TicketClaim | null> {
  const verifier = newClientId() + newClientId();
  const start = {
    provider,
    challenge: await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier),
    returnTo: Platform.OS === "web" ? "web" : "phone",
  } satisfies SocialStart;
  const result = await openAuthSessionAsync(
    `${SERVER_URL}${SOCIAL_START_PATH}?${new URLSearchParams(start)}`,
    socialReturnUrl(start.returnTo, SERVER_URL),
  );
  if (result.type !== "success") return null;
  const ticket = new URL(result.url).searchParams.get("ticket");
  if (!ticket)
    throw new ApiError("invalid", t("That sign-in did not finish. Try again, or use your email."));
  return { ticket, verifier };
}
