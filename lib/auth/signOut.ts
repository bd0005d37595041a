import { z } from "zod";
import { authApi } from "@/core/api/auth";
import { toApiError } from "../api/apiError";
import { SERVER_URL } from "../api/serverUrl";
import { sendCall } from "../api/transport";
import { endSession, useSession } from "../session/sessionStore";
import { createStoredState } from "../storage/storedState";

const useUnrevoked = createStoredState({
  name: "unrevokedTokens",
  scope: "device",
  schema: z.object({ tokens: z.array(z.string()) }),
  initial: { tokens: [] },
});

/** Tells the server of sign-outs that it has not heard of, such as those made offline. */
export async function revokeOldTokens(): Promise<void> {
  for (const token of useUnrevoked.getState().tokens) {
    try {
      await sendCall({ serverUrl: SERVER_URL, token }, authApi.signOut, undefined);
    } catch (error) {
      if (toApiError(error).isRetryable) return;
    }
    useUnrevoked.setState(({ tokens }) => ({ tokens: tokens.filter((kept) => kept !== token) }));
  }
}

export function signOut(): void {
  const { token } = useSession.getState();
  if (!token) return;
  useUnrevoked.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
  endSession("signed out");
  void revokeOldTokens();
}
