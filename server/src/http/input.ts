import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import type { z } from "zod";
import { Refusal } from "@/core/api/errors";
import { t } from "@/core/i18n";

const MAX_JSON_BYTES = 100_000;
const MAX_JSON_DEPTH = 8;
const MAX_LIST_LENGTH = 2000;

function refuseOversizedShape(value: unknown, depth: number = 1): void {
  if (typeof value !== "object" || value === null) return;
  if (depth > MAX_JSON_DEPTH)
    throw new Refusal(
      "too_large",
      t("A request can nest at most {max} levels deep.", { max: MAX_JSON_DEPTH }),
    );
  const items = Object.values(value);
  if (items.length > MAX_LIST_LENGTH)
    throw new Refusal(
      "too_large",
      t("A list can hold at most {max} items.", { max: MAX_LIST_LENGTH }),
    );
  for (const item of items) refuseOversizedShape(item, depth + 1);
}

/** Parses one part of a request, or refuses it with the first message for each field. */
export function parseInput(schema: z.ZodType, input: unknown): unknown {
  const parsed = schema.safeParse(input);
  if (!parsed.error) return parsed.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of parsed.error.issues) {
    if (path.length > 0) fields[String(path[0])] ??= message;
  }
  throw new Refusal("invalid", parsed.error.issues[0].message, { fields });
}

const receiveJson = promisify(express.json({ type: () => true, limit: MAX_JSON_BYTES }));

export async function readJson(request: Request, response: Response): Promise<unknown> {
  await receiveJson(request, response).catch((error: { status?: number }) => {
    throw error.status === 413
      ? new Refusal(
          "too_large",
          t("A request can hold at most {kilobytes} kB.", { kilobytes: MAX_JSON_BYTES / 1000 }),
        )
      : new Refusal("invalid", t("The request is not valid JSON."));
  });
  refuseOversizedShape(request.body);
  return request.body ?? {};
}
