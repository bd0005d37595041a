import { ZodObject } from "zod";
import {
  endpointUrl,
  type AnyInput,
  type Endpoint,
  type InputOf,
  type ResponseOf,
} from "@/core/api/endpoint";
import { callerIdField } from "@/core/api/fields";
import { ownDataApi } from "@/core/api/ownData";
import { visitsApi } from "@/core/api/visits";
import { t } from "@/core/i18n";
import { newClientId } from "../clientId";
import { currentAccountId } from "../session/sessionStore";
import { ApiError, toApiError, unreachableError } from "./apiError";
import { callApiUntil } from "./client";
import { useConnection } from "./connection";
import { forgetDeleted, refreshAfter } from "./queryCache";
import type { WriteEndpoint } from "./staleReads";

/** By `writeKeyOf`, the writes that the server may have taken unheard, each with the id it bore. */
const unanswered = new Map<string, string>();

/** The same for two calls that ask the same of one account. */
export function writeKeyOf(endpoint: Endpoint, input: AnyInput): string {
  const body = input.body instanceof Uint8Array ? input.body.length : input.body;
  return JSON.stringify([currentAccountId(), endpoint.method, endpointUrl(endpoint, input), body]);
}

function withCallerId(endpoint: Endpoint, input: AnyInput, id: string): AnyInput {
  const part = endpoint.upload ? "query" : "body";
  const schema = endpoint[part];
  const takesId = schema instanceof ZodObject && schema.shape.id === callerIdField;
  return takesId ? { ...input, [part]: { id, ...(input[part] as object) } } : input;
}

function showsDeleted(endpoint: Endpoint, { kind }: ApiError): boolean {
  if (endpoint === ownDataApi.deleteMe) return kind === "not_signed_in";
  return (
    (endpoint.method === "delete" || endpoint === visitsApi.answerGone) && kind === "not_found"
  );
}

async function attempt(endpoint: Endpoint, input: AnyInput): Promise<unknown> {
  const key = writeKeyOf(endpoint, input);
  const earlierId = unanswered.get(key);
  const id = earlierId ?? newClientId();
  const sessionEnd = earlierId && endpoint === ownDataApi.deleteMe ? "account deleted" : "expired";
  unanswered.set(key, id);
  try {
    const sent = withCallerId(endpoint, input, id);
    const answer = await callApiUntil(undefined, endpoint, sent, sessionEnd);
    unanswered.delete(key);
    return answer;
  } catch (thrown) {
    const error = toApiError(thrown);
    if (!error.isRetryable) unanswered.delete(key);
    if (earlierId && showsDeleted(endpoint, error)) return undefined;
    throw error;
  }
}

/** A lost reply is asked for again at once. Signing in is left out, as its codes work only once. */
async function deliver(endpoint: Endpoint, input: AnyInput): Promise<unknown> {
  if (endpoint.access === "guest" || endpoint.method === "get") return attempt(endpoint, input);
  try {
    return await attempt(endpoint, input).catch((error: ApiError) =>
      error.kind === "unreachable" ? attempt(endpoint, input) : Promise.reject(error),
    );
  } catch (error) {
    const { kind } = toApiError(error);
    if (kind !== "unreachable" && kind !== "slow") throw error;
    throw new ApiError(
      kind,
      t("No answer came, so that may not have gone through. It is safe to try again."),
    );
  }
}

/**
 * Sends a write that needs a connection, so that sending it again does it once. Whatever comes of
 * it, the reads that it can change are made again, and `onRefreshing` is handed the wait for them.
 */
export async function sendWrite<E extends WriteEndpoint>(
  endpoint: E,
  input: InputOf<E>,
  onRefreshing?: (refreshed: Promise<void>) => void,
): Promise<ResponseOf<E>> {
  if (useConnection.getState().isOffline) throw unreachableError();
  const given = input as AnyInput;
  const accountId = currentAccountId();
  try {
    const answer = await deliver(endpoint, given);
    // The caller would store the answer for whoever is signed in by now.
    if (endpoint.access === "forager" && accountId !== currentAccountId())
      throw new ApiError("not_signed_in", t("That was saved for the account that has signed out."));
    if (endpoint.method === "delete" && endpoint.path.endsWith("/:id"))
      forgetDeleted(String(given.params?.id), endpoint);
    return answer as ResponseOf<E>;
  } finally {
    const refreshed = refreshAfter(endpoint);
    onRefreshing?.(refreshed);
  }
}
