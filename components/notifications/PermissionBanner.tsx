import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import {
  requestNotificationPermission,
  useNotificationPermission,
} from "@/lib/notifications/permissionStore";
import { Notice } from "../ui/Notice";

const remedies = () => ({
  unasked: { label: t("Allow"), onPress: requestNotificationPermission },
  blocked: { label: t("Open settings"), onPress: () => openSettings() },
});

/** Shows while the system keeps Plumward from notifying. */
export function PermissionBanner(): ReactNode {
  const { permission } = useNotificationPermission();
  if (!permission || permission === "granted") return null;
  return (
    <Notice
      icon="notifications-off-outline"
      text={t("Notifications are off for Plumward on this phone.")}
      action={remedies()[permission]}
    />
  );
}
