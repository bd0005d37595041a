import type { z } from "zod";

/** Null for what is missing, damaged or of another shape. */
export function parseStored<Value>(
  schema: z.ZodType<Value>,
  text: string | null | undefined,
): Value | null {
  try {
    return text ? schema.parse(JSON.parse(text)) : null;
  } catch {
    return null;
  }
}
