import { reminderAlert } from "@/core/alerts";
import type { ReminderMonth } from "@/core/api/reminders";
import { notifier } from "../notifications/notifier";

let lastChange: Promise<unknown> = Promise.resolve();

/** One notification a month, since iOS keeps only the 64 soonest. Changes apply in the order made. */
export function scheduleReminders(months: ReminderMonth[]): void {
  const alerts = months.map((due) => ({
    id: `season-${due.month}`,
    month: due.month,
    ...reminderAlert(due),
  }));
  const apply = (): Promise<void> | undefined => notifier.scheduleYearly?.(alerts);
  lastChange = lastChange.then(apply, apply);
}
