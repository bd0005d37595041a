import type { ReminderMonth } from "./api/reminders";
import type { Push } from "./api/zones";
import { midSentence, t } from "./i18n";
import { monthName } from "./seasons";
import { snackLabel } from "./snacks";

/** What a notification, a mail or an inbox item says, and the screen that it leads to. */
export interface AlertWords {
  title: string;
  body: string;
  path: string;
}

/** Season reminders are due at this hour on the 1st, by the user's clock. */
export const REMINDER_HOUR = 9;

export function pushAlert({ id, zoneName: title, snackType, spotIds }: Push): AlertWords {
  const values = { count: spotIds.length, snack: snackType && midSentence(snackLabel(snackType)) };
  const isNamed = snackType && snackType !== "other";
  return spotIds.length === 1
    ? {
        title,
        body: isNamed ? t("A new {snack} spot was added.", values) : t("A new spot was added."),
        path: `/spot/${spotIds[0]}`,
      }
    : {
        title,
        body: isNamed
          ? t("{count} new {snack} spots were added.", values)
          : t("{count} new spots were added.", values),
        path: `/alert/${id}`,
      };
}

export function reminderAlert({ month, snackTypes }: ReminderMonth): AlertWords {
  return {
    title: t("Ripe in {month}", { month: monthName(month) }),
    body: t("Time to look for: {snacks}.", { snacks: snackTypes.map(snackLabel).join(", ") }),
    path: "/reminders",
  };
}
