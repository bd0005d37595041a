import type { ReactNode } from "react";
import { accountApi } from "@/core/api/account";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { useUser } from "@/hooks/use-user";
import { Notice } from "../ui/Notice";
import { PermissionBanner } from "./PermissionBanner";

export const notificationNames = (): Record<
  "wantsZoneAlerts" | "wantsSeasonReminders",
  string
> => ({
  wantsZoneAlerts: t("Zone alerts"),
  wantsSeasonReminders: t("Season reminders"),
});
export type NotificationKind = keyof ReturnType<typeof notificationNames>;

/** Says why one kind of notification would not arrive: its switch in Settings, or the system. */
export function SilencedBanner({ kind }: { kind: NotificationKind }): ReactNode {
  const user = useUser();
  const update = useApiWrite(accountApi.updateMe);
  if (user?.[kind] !== false) return <PermissionBanner />;
  return (
    <Notice
      icon="notifications-off-outline"
      text={
        kind === "wantsZoneAlerts"
          ? t("Zone alerts are switched off in Settings.")
          : t("Season reminders are switched off in Settings.")
      }
      action={{ label: t("Switch on"), onPress: () => update.send({ body: { [kind]: true } }) }}
    />
  );
}
