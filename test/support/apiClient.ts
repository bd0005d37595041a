import axios from "axios";
import type { User } from "@/core/api/account";
import type { SignedIn } from "@/core/api/auth";
import {
  API_PREFIX,
  endpointUrl,
  type AnyInput,
  type Endpoint,
  type InputArgument,
  type ResponseOf,
} from "@/core/api/endpoint";
import { spotsApi, type NewSpot } from "@/core/api/spots";
import { TEST_ACCOUNTS } from "@/dev/testAccounts";
import { newSpot } from "./factories";

/** Calls a server over HTTP as one user, or as a guest. */
export function apiClient(serverUrl: string, token?: string, language?: string) {
  const send = async (method: string, url: string, data?: unknown, asBytes = false) => {
    const {
      status,
      headers,
      data: body,
    } = await axios.request({
      method,
      url: serverUrl + url,
      data: data instanceof Uint8Array ? Buffer.from(data) : data,
      headers: {
        Authorization: token ? `Bearer ${token}` : undefined,
        "Accept-Language": language,
      },
      responseType: asBytes ? "arraybuffer" : undefined,
      validateStatus: null,
      adapter: "http",
      proxy: false,
    });
    return { status, headers, body: asBytes && status >= 400 ? JSON.parse(String(body)) : body };
  };

  /** Rejects with an error that carries `status`, `code`, `fields` and the rest of a failure. */
  async function call<E extends Endpoint>(
    endpoint: E,
    ...[input]: InputArgument<E>
  ): Promise<ResponseOf<E>> {
    const given = (input ?? {}) as AnyInput;
    const { status, body } = await send(
      endpoint.method,
      endpointUrl(endpoint, given),
      given.body,
      !!endpoint.download,
    );
    if (status >= 400)
      throw Object.assign(new Error(body.error?.message), { status, ...body.error });
    // Holds every answer in every test to its declared schema.
    endpoint.response?.parse(body);
    return status === 204 ? undefined : body;
  }

  return {
    call,
    /** Any request below the API's prefix, answered with `{ status, headers, body }`. */
    request: (method: string, path: string, body?: unknown) =>
      send(method, API_PREFIX + path, body),
    dropSpot: (fields: Partial<NewSpot> = {}) =>
      call(spotsApi.createSpot, { body: newSpot(fields) }),
  };
}

export type ApiClient = ReturnType<typeof apiClient>;
export type TestForager = ApiClient & { id: string; handle: string; token: string; user: User };

/** The callers of a fake backend. */
export function callersOf(serverUrl: string) {
  async function forager(
    handle = `user_${Math.random().toString(36).slice(2, 10)}`,
    { isPremium = false } = {},
  ): Promise<TestForager> {
    const { data } = await axios.post<SignedIn>(
      `${serverUrl}/dev/logins`,
      { handle, isPremium },
      { adapter: "http", proxy: false },
    );
    return { ...apiClient(serverUrl, data.token), ...data, id: data.user.id, handle };
  }
  return { guest: apiClient(serverUrl), forager, admin: () => forager(TEST_ACCOUNTS.Admin.handle) };
}
