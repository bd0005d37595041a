import type { ReminderMonth } from "@/core/api/reminders";
import { t } from "@/core/i18n";
import { monthName } from "@/core/seasons";
import { snackLabel } from "@/core/snacks";
import { notifier } from "../notifications/notifier";

let lastChange: Promise<unknown> = Promise.resolve();

/** One notification a month, since iOS keeps only the 64 soonest. Changes apply in the order made. */
export function scheduleReminders(months: ReminderMonth[]): void {
  const alerts = months.map(({ month, snackTypes }) => ({
    id: `season-${month}`,
    month,
    title: t("Ripe in {month}", { month: monthName(month) }),
    body: t("Time to look for: {snacks}.", { snacks: snackTypes.map(snackLabel).join(", ") }),
    path: "/reminders",
  }));
  const apply = (): Promise<void> | undefined => notifier.scheduleYearly?.(alerts);
  lastChange = lastChange.then(apply, apply);
}
