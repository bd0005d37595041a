import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useUserSwitch } from "@/hooks/settings/use-user-switch";
import { useUser } from "@/hooks/use-user";
import { Notice } from "../ui/Notice";

const OFFERS = {
  wantsZoneAlerts: {
    mail: "wantsAlertMail",
    limit: () => t("While this browser is closed, alerts wait in your inbox."),
  },
  wantsSeasonReminders: {
    mail: "wantsReminderMail",
    limit: () => t("Reminders ring in the phone app, not in a browser."),
  },
} as const;

export type NotificationKind = keyof typeof OFFERS;

/** For a browser, where nothing arrives while the app is closed. */
export function MailOffer({ kind }: { kind: NotificationKind }): ReactNode {
  const user = useUser();
  const { isOn, turn } = useUserSwitch(OFFERS[kind].mail);
  const email = user?.canGetMail ? user.email : null;
  return (
    <Notice
      tone="action"
      icon={email ? "mail-outline" : "phone-portrait-outline"}
      text={email && isOn ? t("These are mailed to {email}.", { email }) : OFFERS[kind].limit()}
      action={email && !isOn ? { label: t("Mail me"), onPress: () => turn(true) } : undefined}
    />
  );
}
