import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import {
  requestNotificationPermission,
  useNotificationPermission,
} from "@/lib/notifications/permissionStore";
import { Notice } from "../ui/Notice";

const REMEDIES = {
  unasked: { label: "Allow", onPress: requestNotificationPermission },
  blocked: { label: "Open settings", onPress: () => openSettings() },
};

/** Shows while the system keeps Plumward from notifying. */
export function PermissionBanner(): ReactNode {
  const { permission } = useNotificationPermission();
  if (!permission || permission === "granted") return null;
  return (
    <Notice
      icon="notifications-off-outline"
      text="Notifications are off for Plumward on this phone."
      action={REMEDIES[permission]}
    />
  );
}
