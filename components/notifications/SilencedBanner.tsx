import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useUserSwitch } from "@/hooks/settings/use-user-switch";
import { notifier } from "@/lib/notifications/notifier";
import { Notice } from "../ui/Notice";
import { MailOffer, type NotificationKind } from "./MailOffer";
import { PermissionBanner } from "./PermissionBanner";

/** Says why one kind of notification would not arrive: its switch in Settings, the system, or a closed browser. */
export function SilencedBanner({ kind }: { kind: NotificationKind }): ReactNode {
  const { isOn, turn } = useUserSwitch(kind);
  if (isOn) return notifier.scheduleYearly ? <PermissionBanner /> : <MailOffer kind={kind} />;
  return (
    <Notice
      icon="notifications-off-outline"
      text={
        kind === "wantsZoneAlerts"
          ? t("Zone alerts are switched off in Settings.")
          : t("Season reminders are switched off in Settings.")
      }
      action={{ label: t("Switch on"), onPress: () => turn(true) }}
    />
  );
}
