import { z } from "zod";
import { pushAlert } from "@/core/alerts";
import { zonesApi, type Push } from "@/core/api/zones";
import { callApi } from "../api/client";
import { notifier } from "../notifications/notifier";
import { currentAccountId, useSession } from "../session/sessionStore";
import { createStoredState, storedStateLoaded } from "../storage/storedState";

const PUSHES_PER_COLLECTION = 20;
const REMEMBERED_PUSHES = 500;

const useShownPushes = createStoredState({
  name: "shownPushes",
  scope: "account",
  schema: z.object({ ids: z.array(z.string()) }),
  initial: { ids: [] },
});

const useCollecting = createStoredState({
  name: "pushCollecting",
  scope: "signIn",
  schema: z.object({ hasBegun: z.boolean() }),
  initial: { hasBegun: false },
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
  const { hasBegun } = useCollecting.getState();
  if (!hasBegun) useCollecting.setState({ hasBegun: true });
  const unseen = items.filter(({ id }) => !shownIds.includes(id)).reverse();
  if (unseen.length === 0) return [];

  useShownPushes.setState({
    ids: [...shownIds, ...unseen.map(({ id }) => id)].slice(-REMEMBERED_PUSHES),
  });
  // What another device showed before this one signed in is old news, and stays in the inbox.
  const fresh = unseen.filter(({ isRead, wasShown }) => !isRead && (hasBegun || !wasShown));
  if (fresh.length === 0) return [];
  for (const push of fresh) await notifier.show({ id: push.id, ...pushAlert(push) });
  const ids = fresh.map(({ id }) => id);
  await callApi(zonesApi.markPushesShown, { body: { ids } });
  return fresh;
}
