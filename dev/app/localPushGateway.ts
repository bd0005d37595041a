import type { Push } from "@/core/api/zones";
import { showToast } from "@/lib/feedback/toast";
import { devicePushGateway } from "@/lib/push/devicePushGateway";
import { collectPushes } from "@/lib/push/pushCollection";
import type { PushGateway } from "@/lib/push/pushGateway";
import { currentAccountId } from "@/lib/session/sessionStore";
import { devServer } from "./devServer";

const receivers = new Set<(push: Push) => void>();

/** The device's gateway, with a trigger that makes a push arrive at once. */
export const localPushGateway: PushGateway = {
  ...devicePushGateway,
  onReceive(handler) {
    receivers.add(handler);
    const stop = devicePushGateway.onReceive(handler);
    return () => {
      receivers.delete(handler);
      stop();
    };
  },
};

export async function triggerTestPush(): Promise<void> {
  await devServer.post("/zone-alert", { userId: currentAccountId() });
  const pushes = await collectPushes();
  if (pushes.length === 0)
    showToast("A test alert needs an active zone, with notifications on.", "info");
  for (const receive of receivers) pushes.forEach(receive);
}
