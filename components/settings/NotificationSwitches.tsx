import type { ReactNode } from "react";
import { accountApi } from "@/core/api/account";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useUser } from "@/hooks/use-user";
import { notificationNames, type NotificationKind } from "../notifications/SilencedBanner";
import type { IconName } from "../ui/Icon";
import { MenuGroup } from "../ui/MenuGroup";
import { MenuRow } from "../ui/MenuRow";
import { Toggle } from "../ui/Toggle";

function NotificationSwitch({ kind, icon }: { kind: NotificationKind; icon: IconName }): ReactNode {
  const user = useUser();
  const isOffline = useIsOffline();
  const update = useApiWrite(accountApi.updateMe);
  const title = notificationNames()[kind];
  const toggle = (
    <Toggle
      label={title}
      isOn={update.pendingInput?.body?.[kind] ?? user?.[kind] ?? false}
      disabled={isOffline}
      onChange={(isOn) => update.send({ body: { [kind]: isOn } })}
    />
  );
  return <MenuRow icon={icon} title={title} trailing={toggle} />;
}

export function NotificationSwitches(): ReactNode {
  return (
    <MenuGroup title={t("Notifications")}>
      <NotificationSwitch kind="wantsZoneAlerts" icon="radio-outline" />
      <NotificationSwitch kind="wantsSeasonReminders" icon="notifications-outline" />
    </MenuGroup>
  );
}
