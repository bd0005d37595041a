import type { Endpoint, InputArgument, InputOf, ResponseOf } from "@/core/api/endpoint";
import { endSession, useSession, type SessionEnd } from "../session/sessionStore";
import { ApiError } from "./apiError";
import { noteReachability, useConnection } from "./connection";
import { SERVER_URL } from "./serverUrl";
import { sendCall } from "./transport";

/** A weak signal drops a request now and then, which is no reason to take the whole app offline. */
function isFirstLoss(error: unknown): boolean {
  return (
    error instanceof ApiError && error.kind === "unreachable" && !useConnection.getState().isOffline
  );
}

/** Like `callApi`, for a call that may be cancelled. `sessionEnd` is what a 401 means. */
export async function callApiUntil<E extends Endpoint>(
  signal: AbortSignal | undefined,
  endpoint: E,
  input: InputOf<E> | undefined,
  sessionEnd: SessionEnd = "expired",
): Promise<ResponseOf<E>> {
  const { token } = useSession.getState();
  const send = (): Promise<ResponseOf<E>> =>
    sendCall({ serverUrl: SERVER_URL, token, signal }, endpoint, input);
  try {
    const answer = await send().catch((error: unknown) => {
      if (endpoint.method === "get" && isFirstLoss(error)) return send();
      throw error;
    });
    noteReachability(true);
    return answer;
  } catch (error) {
    if (error instanceof ApiError && error.kind !== "slow") {
      noteReachability(error.kind !== "unreachable");
      // A late 401 for an earlier token must not end the sign-in that replaced it.
      if (error.kind === "not_signed_in" && token && token === useSession.getState().token)
        endSession(sessionEnd);
    }
    throw error;
  }
}

/** Calls the server as whoever is signed in at this moment. */
export function callApi<E extends Endpoint>(
  endpoint: E,
  ...[input]: InputArgument<E>
): Promise<ResponseOf<E>> {
  return callApiUntil(undefined, endpoint, input);
}
