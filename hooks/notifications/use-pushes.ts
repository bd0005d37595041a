import { useLinkTo } from "@react-navigation/native";
import { useEffect } from "react";
import { accountApi } from "@/core/api/account";
import { callApi } from "@/lib/api/client";
import { queryClient } from "@/lib/api/queryCache";
import { onForeground } from "@/lib/appForeground";
import { notifier } from "@/lib/notifications/notifier";
import {
  checkNotificationPermission,
  useNotificationPermission,
} from "@/lib/notifications/permissionStore";
import { onAccountChange, updateSessionUser, useSession } from "@/lib/session/sessionStore";
import { wiring } from "@/lib/wiring";
import { useIsOffline } from "../use-is-offline";
import { useUser } from "../use-user";

async function registerDevice(): Promise<void> {
  const pushId = await wiring.pushGateway.register();
  if (pushId === useSession.getState().user?.pushId) return;
  updateSessionUser(await callApi(accountApi.updateMe, { body: { pushId } }));
}

/** Registers this device for the signed-in user's pushes, and opens what a tapped one leads to. */
export function usePushes(): void {
  const userId = useUser()?.id;
  const isOffline = useIsOffline();
  const { permission } = useNotificationPermission();
  const linkTo = useLinkTo();

  useEffect(() => {
    void checkNotificationPermission();
    return onForeground(checkNotificationPermission);
  }, []);

  useEffect(() => {
    if (!userId || isOffline || !permission) return;
    // Tried again at the next start or reconnection.
    registerDevice().catch(() => {});
    return wiring.pushGateway.onReceive(() => void queryClient.invalidateQueries());
  }, [userId, isOffline, permission]);

  useEffect(() => wiring.pushGateway.onOpen(linkTo), [linkTo]);

  useEffect(
    () =>
      onAccountChange((_accountId, previous) => {
        if (previous.accountId) void notifier.dismissAll();
      }),
    [],
  );
}
