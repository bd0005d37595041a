import type { ReactNode } from "react";
import { t } from "@/core/i18n";
import { useUserSwitch, type UserSwitchName } from "@/hooks/settings/use-user-switch";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useUser } from "@/hooks/use-user";
import type { IconName } from "../ui/Icon";
import { MenuGroup } from "../ui/MenuGroup";
import { MenuRow } from "../ui/MenuRow";
import { Toggle } from "../ui/Toggle";

interface UserSwitchProps {
  name: UserSwitchName;
  icon: IconName;
  title: string;
}

function UserSwitch({ name, icon, title }: UserSwitchProps): ReactNode {
  const { isOn, turn } = useUserSwitch(name);
  const toggle = <Toggle label={title} isOn={isOn} disabled={useIsOffline()} onChange={turn} />;
  return <MenuRow icon={icon} title={title} trailing={toggle} />;
}

export function NotificationSwitches(): ReactNode {
  const user = useUser();
  const mailed = user?.canGetMail ? user : undefined;
  return (
    <MenuGroup title={t("Notifications")}>
      <UserSwitch name="wantsZoneAlerts" icon="radio-outline" title={t("Zone alerts")} />
      {mailed?.wantsZoneAlerts && (
        <UserSwitch
          name="wantsAlertMail"
          icon="mail-outline"
          title={t("Mail me new spots in my zones")}
        />
      )}
      <UserSwitch
        name="wantsSeasonReminders"
        icon="notifications-outline"
        title={t("Season reminders")}
      />
      {mailed?.wantsSeasonReminders && (
        <UserSwitch
          name="wantsReminderMail"
          icon="mail-outline"
          title={t("Mail me when a season starts")}
        />
      )}
      {mailed?.isAdmin && (
        <UserSwitch
          name="wantsReviewMail"
          icon="shield-checkmark-outline"
          title={t("Mail me what waits for review")}
        />
      )}
    </MenuGroup>
  );
}
