import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { idField, timeField } from "./fields";
import { foragerSchema } from "./foragers";
import { pageOf, pageQuery } from "./paging";
import { spotSchema } from "./spots";

const feedItemSchema = z
  .object({
    kind: z.enum(["spot", "comment"]),
    id: idField.describe("The spot's or the comment's"),
    author: foragerSchema,
    spot: spotSchema,
    text: z.string().nullable().describe("What a comment says"),
    createdAt: timeField,
  })
  .meta({ id: "FeedItem" });

export type FeedItem = z.output<typeof feedItemSchema>;

export const feedApi = {
  listFeed: {
    method: "get",
    path: "/feed",
    summary: "Spots and comments of the foragers that the caller follows, newest first",
    access: "forager",
    query: pageQuery,
    response: pageOf(feedItemSchema),
  },
} as const satisfies Endpoints;
