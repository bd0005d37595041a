import { and, eq, sql, type AnyColumn, type SQL } from "drizzle-orm";
import { z } from "zod";
import { fieldRefusal } from "@/core/api/errors";
import { idField } from "@/core/api/fields";
import type { Page } from "@/core/api/paging";
import { t } from "@/core/i18n";
import { commaList, type Db } from "./database";

const SEPARATOR = "~";
export const LAST_EPOCH_MS = Date.UTC(9999, 0);

function refuseCursor(): never {
  throw fieldRefusal("cursor", t("That cursor is not from this list."));
}

/** Reads a cursor that `toPage` wrote. Its parts arrive as text. */
export function readCursor<Key>(cursor: string, key: z.ZodType<Key>): Key {
  const parsed = key.safeParse(cursor.split(SEPARATOR));
  return parsed.success ? parsed.data : refuseCursor();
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
  columns: { createdAt: AnyColumn | SQL; id: AnyColumn },
  order: "newest first" | "oldest first" = "newest first",
): SQL | undefined {
  if (cursor === undefined) return undefined;
  const [epochMs, id] = readCursor(cursor, timeKeySchema);
  const beyond = sql.raw(order === "newest first" ? "<" : ">");
  const time = new Date(epochMs).toISOString();
  return sql`(${columns.createdAt}, ${columns.id}) ${beyond} (${time}::timestamptz, ${id}::uuid)`;
}

/** A cursor that gives no time away: it only names the row. */
export function rowKey({ id }: { id: string }): [string] {
  return [id];
}

/** Some columns of the one matching row of their table. */
export function keyOfRow(columns: AnyColumn[], where: SQL | undefined): SQL {
  return sql`(select ${commaList(columns)} from ${columns[0].table} where ${where})`;
}

/** The rows after a `rowKey` cursor, in a list that falls by `order`, whose last column is the id. */
export async function afterRowCursor(
  db: Db,
  cursor: string | undefined,
  order: AnyColumn[],
  isInList: SQL,
): Promise<SQL | undefined> {
  if (cursor === undefined) return undefined;
  const [id] = readCursor(cursor, z.tuple([idField]));
  const isCursorRow = and(isInList, eq(order[order.length - 1], id));
  // Once that row is deleted, the list would seem to end here.
  if (!(await db.$count(sql`${order[0].table}`, isCursorRow))) refuseCursor();
  return sql`(${commaList(order)}) < ${keyOfRow(order, isCursorRow)}`;
}
