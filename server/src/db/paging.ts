import { sql, type AnyColumn, type SQL } from "drizzle-orm";
import { z } from "zod";
import { fieldRefusal } from "@/core/api/errors";
import { idField } from "@/core/api/fields";
import type { Page } from "@/core/api/paging";
import { t } from "@/core/i18n";

const SEPARATOR = "~";
const LAST_EPOCH_MS = Date.UTC(9999, 0);

/** Reads a cursor that `toPage` wrote. Its parts arrive as text. */
export function readCursor<Key>(cursor: string, key: z.ZodType<Key>): Key {
  const parsed = key.safeParse(cursor.split(SEPARATOR));
  if (!parsed.success) throw fieldRefusal("cursor", t("That cursor is not from this list."));
  return parsed.data;
}

/** Makes a page of rows fetched with `limit + 1`: the extra row shows that there are more. */
export function toPage<Item>(
  rows: Item[],
  limit: number,
  keyOf: (last: Item) => (string | number)[],
): Page<Item> {
  const items = rows.slice(0, limit);
  return {
    items,
    nextCursor: rows.length > limit ? keyOf(items[limit - 1]).join(SEPARATOR) : null,
  };
}

export function timeKey(item: { createdAt: Date | string; id: string }): [number, string] {
  return [new Date(item.createdAt).getTime(), item.id];
}

const timeKeySchema = z.tuple([z.coerce.number().int().min(0).max(LAST_EPOCH_MS), idField]);

/** The rows after a `timeKey` cursor, in a list ordered by time and then id. */
export function afterTimeCursor(
  cursor: string | undefined,
  columns: { createdAt: AnyColumn; id: AnyColumn },
  order: "newest first" | "oldest first" = "newest first",
): SQL | undefined {
  if (cursor === undefined) return undefined;
  const [epochMs, id] = readCursor(cursor, timeKeySchema);
  const beyond = sql.raw(order === "newest first" ? "<" : ">");
  const time = new Date(epochMs).toISOString();
  return sql`(${columns.createdAt}, ${columns.id}) ${beyond} (${time}::timestamptz, ${id}::uuid)`;
}
