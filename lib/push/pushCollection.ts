import { z } from "zod";
import { zonesApi, type Push } from "@/core/api/zones";
import { callApi } from "../api/client";
import { notifier } from "../notifications/notifier";
import { currentAccountId, useSession } from "../session/sessionStore";
import { createStoredState, storedStateLoaded } from "../storage/storedState";
import { alertForPush } from "./pushAlert";

const PUSHES_PER_COLLECTION = 20;
const REMEMBERED_PUSHES = 500;

const useShownPushes = createStoredState({
  name: "shownPushes",
  scope: "account",
  schema: z.object({ ids: z.array(z.string()) }),
  initial: { ids: [] },
});

/** Fetches the user's pushes, and shows and returns those that are new to this device. */
export async function collectPushes(): Promise<Push[]> {
  await storedStateLoaded();
  const { user } = useSession.getState();
  if (!user?.handle || !user.wantsZoneAlerts || (await notifier.getPermission()) !== "granted")
    return [];

  const { items } = await callApi(zonesApi.listPushes, { query: { limit: PUSHES_PER_COLLECTION } });
  if (user.id !== currentAccountId()) return [];
  const shownIds = useShownPushes.getState().ids;
  const fresh = items.filter(({ id }) => !shownIds.includes(id)).reverse();
  if (fresh.length === 0) return [];

  useShownPushes.setState({
    ids: [...shownIds, ...fresh.map(({ id }) => id)].slice(-REMEMBERED_PUSHES),
  });
  for (const push of fresh) await notifier.show(alertForPush(push));
  return fresh;
}
