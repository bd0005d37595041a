import { z } from "zod";
import type { Endpoints } from "./endpoint";
import { callerIdField, idField, idParams, monthField, snackTypeField, timeField } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { spotSchema } from "./spots";

const reminderSchema = z
  .object({
    id: idField,
    spotId: idField
      .nullable()
      .describe("Null for a snack type alone, or once the spot is unavailable"),
    spot: spotSchema.nullable(),
    snackType: snackTypeField,
    month: monthField,
    enabled: z.boolean(),
    createdAt: timeField,
  })
  .meta({ id: "SeasonReminder" });

export type Reminder = z.output<typeof reminderSchema>;

const newReminderSchema = z.object({
  id: callerIdField,
  spotId: idField.nullish(),
  snackType: snackTypeField,
  month: monthField,
});
export type NewReminder = z.output<typeof newReminderSchema>;

const reminderMonthSchema = z.object({ month: monthField, snackTypes: z.array(snackTypeField) });
export type ReminderMonth = z.output<typeof reminderMonthSchema>;

export const remindersApi = {
  listReminders: {
    method: "get",
    path: "/reminders",
    summary: "One's own season reminders",
    access: "forager",
    query: pageQuery,
    response: pageOf(reminderSchema),
  },
  listReminderMonths: {
    method: "get",
    path: "/reminders/months",
    summary: "The enabled reminders as one entry a month, for a device to schedule",
    access: "forager",
    response: pageOf(reminderMonthSchema),
  },
  createReminder: {
    method: "post",
    path: "/reminders",
    summary: "Set a yearly reminder. Setting it twice makes one",
    access: "forager",
    body: newReminderSchema,
    response: reminderSchema,
  },
  updateReminder: {
    method: "patch",
    path: "/reminders/:id",
    summary: "Switch a reminder on or off",
    access: "forager",
    params: idParams,
    body: z.object({ enabled: z.boolean() }),
    response: reminderSchema,
  },
  deleteReminder: {
    method: "delete",
    path: "/reminders/:id",
    summary: "Delete a reminder",
    access: "forager",
    params: idParams,
  },
} as const satisfies Endpoints;
