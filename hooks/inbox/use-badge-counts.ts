import { inboxApi } from "@/core/api/inbox";
import { reviewApi, type Waiting } from "@/core/api/review";
import { MINUTE_MS } from "@/core/time";
import { useApiQuery } from "../use-api-query";
import { useUser } from "../use-user";

const KEPT_CURRENT = { freshForMs: 0, refetchEveryMs: MINUTE_MS };

export function useUnreadCount(): number {
  return useApiQuery(inboxApi.countUnread, {}, KEPT_CURRENT).data?.unreadCount ?? 0;
}

/** What waits for review. Undefined for anyone but an admin. */
export function useWaitingCounts(): Waiting | undefined {
  const enabled = useUser()?.isAdmin === true;
  const { data } = useApiQuery(reviewApi.countWaiting, {}, { ...KEPT_CURRENT, enabled });
  return enabled ? data : undefined;
}
