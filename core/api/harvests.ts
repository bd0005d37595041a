import { z } from "zod";
import { t } from "../i18n";
import { HARVEST_UNITS, MAX_QUANTITY, roundQuantity } from "../quantities";
import { optionalUserText } from "../text";
import type { Endpoints } from "./endpoint";
import {
  idField,
  idParams,
  snackTypeField,
  timeField,
  urlNumber,
  wholeNumberWithin,
} from "./fields";
import { pageOf, pageQuery } from "./paging";
import { paySchema } from "./spots";

export const MAX_NOTE_LENGTH = 200;

const dateMessage = (): string => t("Enter a real date, such as 2027-05-31.");

/** A day of the calendar, which no time zone shifts. The calendar has no year 0. */
export const dateField = z.iso
  .date({ error: dateMessage })
  .refine((date) => date >= "0001", { error: dateMessage });

const monthMessage = (): string => t("Give a year and month, such as 2027-05.");
const yearMonthField = z
  .string({ error: monthMessage })
  .regex(/^(?!0000)\d{4}-(0[1-9]|1[0-2])$/, { error: monthMessage });

export const quantityField = z
  .number({ error: () => t("The quantity must be a number.") })
  .min(0, { error: () => t("The quantity can't be negative.") })
  .positive({ error: () => t("The quantity must be more than zero.") })
  .max(MAX_QUANTITY, {
    error: () => t("The quantity can be at most {max}.", { max: MAX_QUANTITY }),
  })
  .refine((quantity) => quantity === roundQuantity(quantity), {
    error: () => t("Use at most 3 decimals."),
  });

const unitField = z.enum(HARVEST_UNITS, { error: () => t("Choose g, kg, pieces or cups.") });

const amountSchema = z.object({ snackType: snackTypeField, unit: unitField, quantity: z.number() });

export const harvestSchema = amountSchema
  .extend({
    id: idField,
    userId: idField,
    spotId: idField.nullable(),
    spotTitle: z.string().nullable().describe("Null with no spot, or once it is unavailable"),
    plantId: z
      .string()
      .nullable()
      .describe("Its spot's, while that is available and of the same type"),
    date: dateField,
    note: z.string().nullable(),
    createdAt: timeField,
  })
  .meta({ id: "Harvest" });

export type Harvest = z.output<typeof harvestSchema>;

const harvestFields = z.object({
  snackType: snackTypeField,
  quantity: quantityField,
  unit: unitField,
  date: dateField,
  spotId: idField.nullish(),
  note: optionalUserText(() => t("The note"), MAX_NOTE_LENGTH),
});

export const newHarvestSchema = harvestFields.extend({ id: idField });
export type NewHarvest = z.output<typeof newHarvestSchema>;

const harvestChangesSchema = harvestFields.partial();
export type HarvestChanges = z.output<typeof harvestChangesSchema>;

const harvestListQuery = pageQuery.extend({ month: yearMonthField.optional() });
export type HarvestListQuery = z.output<typeof harvestListQuery>;

const harvestStatsSchema = z
  .object({
    entryCount: z.int(),
    days: z.array(dateField),
    snackTypesByDay: z.record(z.string(), z.array(snackTypeField)),
    totals: z.array(amountSchema).describe("Weights are in g"),
  })
  .meta({ id: "HarvestStats" });

export type HarvestStats = z.output<typeof harvestStatsSchema>;

const harvestYearSchema = z
  .object({
    year: z.int(),
    entryCount: z.int(),
    entryCountYearBefore: z.int(),
    totals: z
      .array(amountSchema.extend({ plantId: z.string().nullable(), yearBefore: z.number() }))
      .describe("By plant where it is known, and otherwise by snack type. Weights are in g"),
  })
  .meta({ id: "HarvestYear" });

export type HarvestYear = z.output<typeof harvestYearSchema>;

export const harvestsApi = {
  createHarvest: {
    method: "post",
    path: "/harvests",
    summary: "Log a harvest. Sending the same id again changes nothing",
    access: "forager",
    body: newHarvestSchema,
    response: harvestSchema.extend(paySchema.shape),
  },
  listHarvests: {
    method: "get",
    path: "/harvests",
    summary: "One's own harvests, latest date first",
    access: "forager",
    query: harvestListQuery,
    response: pageOf(harvestSchema),
  },
  getHarvestStats: {
    method: "get",
    path: "/harvests/stats",
    summary: "A month's harvest days and totals",
    access: "forager",
    query: z.object({ month: yearMonthField }),
    response: harvestStatsSchema,
  },
  getHarvestYear: {
    method: "get",
    path: "/harvests/year",
    summary: "A year's totals by plant, beside the year before's",
    access: "forager",
    query: z.object({
      year: urlNumber(wholeNumberWithin(2, 9999, () => t("Give a year, such as 2027."))),
    }),
    response: harvestYearSchema,
  },
  getHarvest: {
    method: "get",
    path: "/harvests/:id",
    summary: "One of one's own harvests",
    access: "forager",
    params: idParams,
    response: harvestSchema,
  },
  updateHarvest: {
    method: "patch",
    path: "/harvests/:id",
    summary: "Edit a harvest",
    access: "forager",
    params: idParams,
    body: harvestChangesSchema,
    response: harvestSchema,
  },
  deleteHarvest: {
    method: "delete",
    path: "/harvests/:id",
    summary: "Delete a harvest, which takes back what it earned",
    access: "forager",
    params: idParams,
  },
} as const satisfies Endpoints;
