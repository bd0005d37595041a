import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/core/time";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import type { Job } from "../../jobs";
import type { Mailer } from "../../mailer";
import { queueReminderMail, queueReviewMail } from "./mailQueueing";
import { deleteOldMailings, sendDueMail } from "./mailSending";
import { unsubscribePage } from "./unsubscribePage";

function mailJobs(context: Context, mailer: Mailer): Job[] {
  return [
    { name: "queue reminder mail", everyMs: 5 * MINUTE_MS, run: () => queueReminderMail(context) },
    { name: "queue admins' mail", everyMs: 15 * MINUTE_MS, run: () => queueReviewMail(context) },
    { name: "send mail", everyMs: 5 * SECOND_MS, run: () => sendDueMail(context, mailer) },
  ];
}

export function mailingsFeature(context: Context): Feature {
  return {
    pages: unsubscribePage(context.db),
    jobs: [
      ...(context.mailer ? mailJobs(context, context.mailer) : []),
      { name: "forget old mail", everyMs: HOUR_MS, run: () => deleteOldMailings(context) },
    ],
  };
}
