import type { ReactNode } from "react";
import { accountApi } from "@/core/api/account";
import { useApiWrite } from "@/hooks/use-api-write";
import { useUser } from "@/hooks/use-user";
import { Notice } from "../ui/Notice";
import { PermissionBanner } from "./PermissionBanner";

export const NOTIFICATION_NAMES = {
  wantsZoneAlerts: "Zone alerts",
  wantsSeasonReminders: "Season reminders",
};
export type NotificationKind = keyof typeof NOTIFICATION_NAMES;

/** Says why one kind of notification would not arrive: its switch in Settings, or the system. */
export function SilencedBanner({ kind }: { kind: NotificationKind }): ReactNode {
  const user = useUser();
  const update = useApiWrite(accountApi.updateMe);
  if (user?.[kind] !== false) return <PermissionBanner />;
  return (
    <Notice
      icon="notifications-off-outline"
      text={`${NOTIFICATION_NAMES[kind]} are switched off in Settings.`}
      action={{ label: "Switch on", onPress: () => update.send({ body: { [kind]: true } }) }}
    />
  );
}
