import { eq } from "drizzle-orm";
import { pushAlert, reminderAlert, type AlertWords } from "@/core/alerts";
import { t, type Words } from "@/core/i18n";
import type { Context } from "../../context";
import type { MailTopic } from "../../db/tables/mailings";
import type { UserRow } from "../../db/tables/users";
import { pushes } from "../../db/tables/zones";
import { isAdmin } from "../account/accountQueries";
import { countWaiting } from "../moderation/waitingCounts";
import { listReminderMonths } from "../reminders/reminderQueries";
import { readPushes } from "../zones/pushQueries";

interface Topic {
  /** The switch by which a user gets it. */
  choice: "wantsAlertMail" | "wantsReminderMail" | "wantsReviewMail";
  /** Completes the mail's last lines and the page that stops it. */
  whySent: Words;
  /** Nothing when there is no longer anything to tell. */
  compose(context: Context, user: UserRow, occasion: string): Promise<AlertWords | undefined>;
}

export const TOPICS: Record<MailTopic, Topic> = {
  alerts: {
    choice: "wantsAlertMail",
    whySent: () => t("You chose to hear by mail of new spots in your watch zones."),
    async compose({ db }, user, pushId) {
      const [push] = await readPushes(db, user.id, eq(pushes.id, pushId), 1);
      return push && pushAlert(push);
    },
  },
  reminders: {
    choice: "wantsReminderMail",
    whySent: () => t("You chose to get your season reminders by mail."),
    async compose({ db }, user, yearAndMonth) {
      const { items } = await listReminderMonths(db, user.id);
      const due = items.find(({ month }) => month === Number(yearAndMonth.slice(-2)));
      return due && reminderAlert(due);
    },
  },
  review: {
    choice: "wantsReviewMail",
    whySent: () => t("Admins get at most one mail a day while something waits for review."),
    async compose(context, user) {
      const { total, ...counts } = await countWaiting(context);
      if (total === 0 || !isAdmin(user, context.settings)) return undefined;
      return {
        title: t("{total, plural, one {# case waits} other {# cases wait}} for review", { total }),
        body: t(
          "Reports: {reports, number}. Corrections: {corrections, number}. Spots seen as gone: {gone, number}.",
          counts,
        ),
        path: "/review",
      };
    },
  },
};
