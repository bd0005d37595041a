import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { inboxApi, type InboxItem } from "@/core/api/inbox";
import { sendWrite } from "@/lib/api/writes";
import { useApiPages } from "../use-api-query";
import { useIsOffline } from "../use-is-offline";

export interface Inbox {
  query: UseInfiniteQueryResult<InboxItem[]>;
  /** Stays true for as long as the screen is open, though opening it reads everything. */
  isNew: (item: InboxItem) => boolean;
}

export function useInbox(): Inbox {
  const query = useApiPages(inboxApi.listInbox, {}, { freshForMs: 0 });
  const isOffline = useIsOffline();
  const [newIds, setNewIds] = useState<string[]>([]);
  const unread = (query.data ?? []).filter(({ isRead }) => !isRead);
  const unnoted = unread.filter(({ id }) => !newIds.includes(id));
  if (unnoted.length > 0) setNewIds([...newIds, ...unnoted.map(({ id }) => id)]);

  const throughId = unread.at(0)?.id;
  useEffect(() => {
    // Tried again on reconnecting, or when the screen next opens.
    if (throughId && !isOffline)
      sendWrite(inboxApi.markRead, { body: { throughId } }).catch(() => {});
  }, [throughId, isOffline]);

  return { query, isNew: ({ id }) => newIds.includes(id) };
}
