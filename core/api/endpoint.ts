import type { z } from "zod";

export const API_PREFIX = "/api/v1";

/** On every answer of the API, so that the app can tell one from a Wi-Fi login page. */
export const API_MARK_HEADER = "plumward-api";

/**
 * Who may call an endpoint. `guest`: anyone. `account`: signed in, perhaps with no handle yet.
 * `forager`: signed in with a handle. `admin`: a forager named in the server's settings.
 */
export type Access = "guest" | "account" | "forager" | "admin";

/** One call of the API. The server, the app's client and the OpenAPI document all read these. */
export interface Endpoint {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** Below `API_PREFIX`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Set in place of `body` when the request is a file's bytes. */
  upload?: { kind: "photo" | "list"; maxBytes: number; tooLargeMessage: () => string };
  /** With neither this nor `download`, the answer is a 204. */
  response?: z.ZodType;
  /** The media type of an answer that is a file. */
  download?: string;
}

export type Endpoints = Record<string, Endpoint>;

type InputPart<E, Part extends string> =
  E extends Record<Part, infer Schema extends z.ZodType>
    ? object extends z.input<Schema>
      ? Partial<Record<Part, z.input<Schema>>>
      : Record<Part, z.input<Schema>>
    : unknown;

/** What a caller passes. */
export type InputOf<E extends Endpoint> = InputPart<E, "params"> &
  InputPart<E, "query"> &
  InputPart<E, "body"> &
  (E extends { upload: object } ? { body: Uint8Array } : unknown);

/** The input as a rest argument, left out when the endpoint needs none. */
export type InputArgument<E extends Endpoint> =
  object extends InputOf<E> ? [input?: InputOf<E>] : [input: InputOf<E>];

export type ResponseOf<E extends Endpoint> = E extends { response: infer Schema extends z.ZodType }
  ? z.output<Schema>
  : E extends { download: string }
    ? string | Uint8Array
    : void;

export interface AnyInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** The path and query of a call. A list in the query is joined by commas. */
export function endpointUrl(
  endpoint: Endpoint,
  { params = {}, query = {} }: AnyInput = {},
): string {
  const encode = (value: unknown): string => encodeURIComponent(String(value));
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encode(params[name]));
  const search = Object.entries(query)
    .filter(([, value]) => value != null && String(value) !== "")
    .map(([name, value]) => `${name}=${encode(value)}`)
    .join("&");
  return `${API_PREFIX}${path}${search && `?${search}`}`;
}
