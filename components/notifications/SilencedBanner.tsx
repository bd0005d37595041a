import type { ReactNode } from "react";
import { accountApi } from "@/core/api/account";
import { useApiWrite } from "@/hooks/use-api-write";
import { useUser } from "@/hooks/use-user";
import { Notice } from "../ui/Notice";
import { PermissionBanner } from "./PermissionBanner";

const NAMES = { wantsZoneAlerts: "Zone alerts", wantsSeasonReminders: "Season reminders" };

/** Says why one kind of notification would not arrive: its switch in Settings, or the system. */
export function SilencedBanner({ kind }: { kind: keyof typeof NAMES }): ReactNode {
  const user = useUser();
  const update = useApiWrite(accountApi.updateMe);
  if (user?.[kind] !== false) return <PermissionBanner />;
  return (
    <Notice
      icon="notifications-off-outline"
      text={`${NAMES[kind]} are switched off in Settings.`}
      action={{ label: "Switch on", onPress: () => update.send({ body: { [kind]: true } }) }}
    />
  );
}
