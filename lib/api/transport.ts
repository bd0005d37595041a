import axios, { type AxiosResponse } from "axios";
import {
  API_MARK_HEADER,
  endpointUrl,
  type AnyInput,
  type Endpoint,
  type InputOf,
  type ResponseOf,
} from "@/core/api/endpoint";
import { currentLanguage, t } from "@/core/i18n";
import { ApiError, errorFromBody, unreachableError } from "./apiError";

const SLOW_CALL_MS = 15_000;

export interface Caller {
  serverUrl: string;
  token: string | null;
  signal?: AbortSignal;
}

/** Sends one call, knowing nothing of the app's state. Every failure but a cancel is an `ApiError`. */
export async function sendCall<E extends Endpoint>(
  { serverUrl, token, signal }: Caller,
  endpoint: E,
  input: InputOf<E> | undefined,
): Promise<ResponseOf<E>> {
  const given: AnyInput = input ?? {};
  // Our own timer, since on Android an axios timeout looks the same as being offline.
  const canceller = new AbortController();
  const cancel = (): void => canceller.abort();
  let timer = setTimeout(cancel, SLOW_CALL_MS);
  const restartTimer = (): void => {
    clearTimeout(timer);
    timer = setTimeout(cancel, SLOW_CALL_MS);
  };
  signal?.addEventListener("abort", cancel);

  let response: AxiosResponse<ResponseOf<E>>;
  try {
    response = await axios.request({
      method: endpoint.method,
      url: serverUrl + endpointUrl(endpoint, given),
      data: given.body,
      headers: {
        "Accept-Language": currentLanguage(),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(endpoint.upload && { "Content-Type": "application/octet-stream" }),
      },
      responseType: endpoint.download ? "arraybuffer" : "json",
      // A photo on a weak signal may take long, and is slow only once it stops moving.
      onUploadProgress: endpoint.upload && restartTimer,
      signal: canceller.signal,
      validateStatus: null,
    });
  } catch (error) {
    if (signal?.aborted) throw error;
    if (!canceller.signal.aborted) throw unreachableError();
    throw new ApiError("slow", t("Plumward is taking too long to answer. Try again."));
  } finally {
    clearTimeout(timer);
  }

  if (!response.headers[API_MARK_HEADER]) {
    // A proxy refuses a large photo by itself, and sending it again would never help.
    if (response.status === 413)
      throw new ApiError("too_large", t("That is too large for the server to take."));
    throw unreachableError();
  }
  const file = endpoint.download && new Uint8Array(response.data as ArrayBuffer);
  if (response.status < 400) return (file || response.data) as ResponseOf<E>;
  throw errorFromBody(file ? JSON.parse(new TextDecoder().decode(file)) : response.data);
}
