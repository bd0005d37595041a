import { z } from "zod";
import { SECOND_MS } from "@/core/time";
import { repeatWhileOpen } from "../appForeground";
import { newClientId } from "../clientId";
import { notifier } from "../notifications/notifier";
import { createStoredState } from "../storage/storedState";
import { collectPushesInBackground } from "./backgroundCollection";
import { collectPushes } from "./pushCollection";
import type { PushGateway } from "./pushGateway";

const COLLECT_EVERY_MS = 30 * SECOND_MS;

const usePushDevice = createStoredState({
  name: "pushDevice",
  scope: "device",
  schema: z.object({ pushId: z.string().nullable() }),
  initial: { pushId: null },
});

/** Uses no vendor: it collects pushes from the server and shows them as local notifications. */
export const devicePushGateway: PushGateway = {
  async register() {
    if ((await notifier.getPermission()) !== "granted") return null;
    await collectPushesInBackground();
    const newId = newClientId();
    usePushDevice.setState(({ pushId }) => ({ pushId: pushId ?? newId }));
    return usePushDevice.getState().pushId;
  },

  onReceive(handler) {
    // What one collection misses, the next one brings.
    const collect = (): void =>
      void collectPushes().then(
        (pushes) => pushes.forEach(handler),
        () => {},
      );
    return repeatWhileOpen(COLLECT_EVERY_MS, collect);
  },

  onOpen: notifier.onTap,
};
