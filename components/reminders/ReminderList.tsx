import type { ReactNode } from "react";
import { remindersApi } from "@/core/api/reminders";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { openMap } from "@/lib/navigation";
import { SilencedBanner } from "../notifications/SilencedBanner";
import { PagedList } from "../ui/PagedList";
import { ReminderCard } from "./ReminderCard";

export const remindersPitch = () =>
  ({
    icon: "notifications-outline",
    title: t("Set one from any spot"),
    message: t("A reminder tells you each year when a favourite comes into season."),
  }) as const;

export function ReminderList(): ReactNode {
  return (
    <PagedList
      query={useApiPages(remindersApi.listReminders, {})}
      header={<SilencedBanner kind="wantsSeasonReminders" />}
      keyOf={(reminder) => reminder.id}
      renderItem={(reminder) => <ReminderCard reminder={reminder} />}
      empty={{
        ...remindersPitch(),
        action: { label: t("Open the map"), onPress: openMap },
      }}
    />
  );
}
