import { inboxApi } from "@/core/api/inbox";
import { HOUR_MS } from "@/core/time";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import { countUnread, listInbox } from "./inboxReads";
import { deleteOldItems, markRead } from "./inboxWrites";

export function inboxFeature(context: Context): Feature {
  const { db } = context;
  return {
    routes: [
      route(inboxApi.listInbox, async ({ viewerId, query }) => ({
        ...(await listInbox(db, viewerId, query)),
        ...(await countUnread(db, viewerId)),
      })),
      route(inboxApi.countUnread, ({ viewerId }) => countUnread(db, viewerId)),
      route(inboxApi.markRead, async ({ viewerId, body }) => {
        await markRead(db, viewerId, body.throughId);
        return countUnread(db, viewerId);
      }),
    ],
    jobs: [
      { name: "forget old inbox items", everyMs: HOUR_MS, run: () => deleteOldItems(context) },
    ],
  };
}
