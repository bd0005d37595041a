import { remindersApi } from "@/core/api/reminders";
import type { Context } from "../../context";
import type { Feature } from "../../http/feature";
import { route } from "../../http/route";
import {
  createReminder,
  deleteReminder,
  listReminderMonths,
  listReminders,
  updateReminder,
} from "./reminderQueries";

export function remindersFeature(context: Context): Feature {
  const { db } = context;
  return {
    routes: [
      route(remindersApi.listReminders, ({ viewerId, query }) =>
        listReminders(db, viewerId, query),
      ),
      route(remindersApi.listReminderMonths, ({ viewerId }) => listReminderMonths(db, viewerId)),
      route(remindersApi.createReminder, ({ viewerId, body }) =>
        createReminder(context, viewerId, body),
      ),
      route(remindersApi.updateReminder, ({ viewerId, params, body }) =>
        updateReminder(db, viewerId, params.id, body.enabled),
      ),
      route(remindersApi.deleteReminder, ({ viewerId, params }) =>
        deleteReminder(db, viewerId, params.id),
      ),
    ],
  };
}
