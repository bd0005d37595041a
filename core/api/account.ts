import { z } from "zod";
import { LANGUAGES, t } from "../i18n";
import type { Endpoints } from "./endpoint";
import { timeField, timeZoneField } from "./fields";
import { foragerSchema } from "./foragers";

export const handleField = z
  .string({ error: () => t("Choose a handle.") })
  .trim()
  .regex(/^[A-Za-z0-9_]*$/, { error: () => t("Use only the letters A–Z, digits and underscores.") })
  .min(3, { error: () => t("A handle needs at least 3 characters.") })
  .max(20, { error: () => t("A handle can have at most 20 characters.") });

const languageField = z.enum(LANGUAGES).describe("The language of the user's mail");

const mailFields = {
  wantsAlertMail: z.boolean(),
  wantsReminderMail: z.boolean(),
  wantsReviewMail: z.boolean().describe("For admins: a mail a day while something waits"),
  timeZone: z.string().describe("Where it is 09:00 when a season reminder is mailed"),
};

/** The signed-in user, as only they see themselves. */
export const userSchema = z
  .object({
    ...foragerSchema.shape,
    handle: z.string().nullable(),
    email: z.string().nullable(),
    balance: z.int(),
    earnedTotal: z.int(),
    isPremium: z.boolean(),
    isEveryonePremium: z.boolean().describe("The server gives premium to all"),
    premiumUntil: timeField.nullable(),
    isAdmin: z.boolean(),
    canGetMail: z.boolean().describe("The account has an address, and the server can send mail"),
    isSuspended: z.boolean(),
    pushId: z.string().nullable(),
    language: languageField,
    wantsZoneAlerts: z.boolean(),
    wantsSeasonReminders: z.boolean(),
    ...mailFields,
    createdAt: timeField,
  })
  .meta({ id: "User" });

export type User = z.output<typeof userSchema>;

const userChangesSchema = z
  .object({
    handle: handleField,
    pushId: z
      .string()
      .regex(/^[!-~]{1,500}$/, { error: () => t("That is not a push id.") })
      .nullable(),
    language: languageField,
    wantsZoneAlerts: z.boolean(),
    wantsSeasonReminders: z.boolean(),
    ...mailFields,
    timeZone: timeZoneField,
  })
  .partial();

export type UserChanges = z.output<typeof userChangesSchema>;

export const accountApi = {
  getMe: {
    method: "get",
    path: "/me",
    summary: "The signed-in user",
    access: "account",
    response: userSchema,
  },
  updateMe: {
    method: "patch",
    path: "/me",
    summary: "Choose a handle, switch notifications or register this device for pushes",
    access: "account",
    body: userChangesSchema,
    response: userSchema,
  },
} as const satisfies Endpoints;
