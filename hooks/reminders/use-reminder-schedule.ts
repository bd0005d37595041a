import { useEffect } from "react";
import { remindersApi, type ReminderMonth } from "@/core/api/reminders";
import { onForeground } from "@/lib/appForeground";
import { notifier } from "@/lib/notifications/notifier";
import { useNotificationPermission } from "@/lib/notifications/permissionStore";
import { scheduleReminders } from "@/lib/reminders/reminderSchedule";
import { useLanguage } from "../shell/use-language";
import { useApiQuery } from "../use-api-query";
import { useUser } from "../use-user";

const NO_MONTHS: ReminderMonth[] = [];

/** Keeps the device's yearly notifications in step with the signed-in user's reminders. */
export function useReminderSchedule(): void {
  const areWanted = useUser()?.wantsSeasonReminders ?? false;
  const language = useLanguage();
  const { permission } = useNotificationPermission();
  const canRing = permission === "granted" && notifier.scheduleYearly !== undefined;
  const { data } = useApiQuery(
    remindersApi.listReminderMonths,
    {},
    { enabled: areWanted && canRing },
  );
  // Until the months are known, as on an offline start, what was scheduled before stays.
  const months = areWanted ? data?.items : NO_MONTHS;

  useEffect(() => {
    if (!months || (months.length > 0 && !canRing)) return;
    scheduleReminders(months);
    // Android fixes each time in the zone where it was set, and the user may have travelled since.
    return onForeground(() => scheduleReminders(months));
  }, [months, canRing, language]);
}
