import { z } from "zod";
import { t } from "../i18n";
import { urlNumber, wholeNumberWithin } from "./fields";

export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;

export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: urlNumber(
    wholeNumberWithin(1, MAX_PAGE_SIZE, () =>
      t("A page holds 1 to {max} items.", { max: MAX_PAGE_SIZE }),
    ),
  ).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
