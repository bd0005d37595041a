import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { idField, timeField } from "./fields";
import { foragerSchema } from "./foragers";
import { pageOf, pageQuery } from "./paging";
import { outingSchema } from "./routes";
import { sightingSchema, spotSchema } from "./spots";
import { pushSchema } from "./zones";

/** Who may read each is a table on the server, and its words are one in the app. */
export const INBOX_KINDS = [
  "comment",
  "reply",
  "like",
  "rating",
  "visit",
  "correction",
  "correction_accepted",
  "correction_declined",
  "corrected_by_admin",
  "follow",
  "zone_alert",
  "outing",
] as const;

export type InboxKind = (typeof INBOX_KINDS)[number];

const inboxItemSchema = z
  .object({
    id: idField,
    kind: z.enum(INBOX_KINDS),
    isRead: z.boolean(),
    date: z.iso.date(),
    createdAt: timeField.nullable().describe("Null for a visit, whose hour nobody learns"),
    forager: foragerSchema.nullable().describe("Who did it, where that may be known"),
    spot: spotSchema.nullable(),
    text: z.string().nullable().describe("A comment, or a correction's reason"),
    visit: sightingSchema.nullable(),
    alert: pushSchema.nullable(),
    outing: outingSchema.pick({ id: true, name: true, startsAt: true }).nullable(),
    needsAnswer: z
      .boolean()
      .describe("The reader has yet to decide on this correction or gone visit"),
  })
  .meta({ id: "InboxItem" });

export type InboxItem = z.output<typeof inboxItemSchema>;

const unreadSchema = z.object({ unreadCount: z.int() });

export const inboxApi = {
  listInbox: {
    method: "get",
    path: "/inbox",
    summary: "What has happened to one's spots, comments, groups and zones, newest first",
    access: "forager",
    query: pageQuery,
    response: pageOf(inboxItemSchema).extend(unreadSchema.shape),
  },
  countUnread: {
    method: "get",
    path: "/inbox/unread",
    summary: "How many of the inbox's items are unread",
    access: "forager",
    response: unreadSchema,
  },
  markRead: {
    method: "post",
    path: "/inbox/read",
    summary: "Mark an item and all older ones as read, or with no throughId the whole inbox",
    access: "forager",
    body: z.object({ throughId: idField.optional() }),
    response: unreadSchema,
  },
} as const satisfies Endpoints;
