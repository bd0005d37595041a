import type { Request, Response } from "express";
import type { z } from "zod";
import type { Endpoint, ResponseOf } from "@/core/api/endpoint";
import type { Upload } from "./uploads";

/** The signed-in caller. */
export interface Viewer {
  id: string;
  hasHandle: boolean;
  isAdmin: boolean;
  isSuspended: boolean;
  isPremium: boolean;
  tokenHash: string;
}

type Parsed<E, Part extends string> =
  E extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

/** A request that has passed its endpoint's access check and schemas. */
export interface Call<E extends Endpoint> {
  params: Parsed<E, "params">;
  query: Parsed<E, "query">;
  body: E extends { upload: object } ? Upload : Parsed<E, "body">;
  viewer: "guest" extends E["access"] ? Viewer | null : Viewer;
  viewerId: "guest" extends E["access"] ? string | null : string;
  request: Request;
  /** For headers only: the answer is what the handler returns. */
  response: Response;
  /** Lets the caller's next request start. Call it before a long wait for another service. */
  endTurn: () => void;
}

export interface Route {
  endpoint: Endpoint;
  handle(call: Record<keyof Call<Endpoint>, unknown>): unknown;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => ResponseOf<E> | Promise<ResponseOf<E>>,
): Route {
  return { endpoint, handle };
}
