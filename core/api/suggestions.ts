import { z } from "zod";
import { t } from "../i18n";
import type { Endpoints } from "./endpoint";
import { idField, monthField, plantIdField, snackTypeField, wholeNumberWithin } from "./fields";
import { itinerarySchema, modeField, option, startField } from "./routes";

export const PICKING_S_PER_STOP = 300;
const MIN_LOOP_MINUTES = 15;
export const MAX_LOOP_MINUTES = 180;

const suggestionRequestSchema = z.object({
  mode: modeField,
  start: startField.describe("Where the loop begins and ends. Never stored"),
  minutes: wholeNumberWithin(MIN_LOOP_MINUTES, MAX_LOOP_MINUTES, () =>
    t("A loop takes {min} to {max} minutes.", { min: MIN_LOOP_MINUTES, max: MAX_LOOP_MINUTES }),
  ).describe("The most that it may take, with 5 minutes of picking at each stop"),
  month: monthField.describe("The caller's month, which says what is in season"),
  types: option(z.array(snackTypeField, { error: () => t("Choose a snack type.") })).describe(
    "Any one of them. Mushrooms come only when they are named here or by `plant`",
  ),
  plant: option(plantIdField).describe("Only this plant. A genus takes in its species"),
  variant: option(
    wholeNumberWithin(0, Number.MAX_SAFE_INTEGER, () => t("A variant is 0, 1, 2 and so on.")),
  ).describe("0 is the best loop. Each next one is another, until they come round again"),
});

export type SuggestionRequest = z.output<typeof suggestionRequestSchema>;

const remediesSchema = z.object({
  hasRoads: z.boolean().describe("Whether the server knows any way near the start"),
  minutes: z.int().nullable().describe("The fewest that would do"),
  mode: modeField.nullable().describe("The slowest of the faster modes that would do"),
  month: z.int().nullable().describe("The next that would do"),
});

/** Each is one change to the request that gives a loop, or null if none does. */
export type Remedies = z.output<typeof remediesSchema>;

const suggestionSchema = itinerarySchema.extend({
  pickingS: z.int().describe("The time at the stops, which is no part of durationS"),
  seenRipeOn: z.record(idField, z.iso.date()).describe("By spot, for the stops that are seen ripe"),
  remedies: remediesSchema.nullable().describe("When nothing fits: what would"),
});

export type Suggestion = z.output<typeof suggestionSchema>;

export const suggestionsApi = {
  suggestLoop: {
    method: "post",
    path: "/routes/suggest",
    summary: "A round trip past what is ripe that fits the minutes. No stops when nothing fits",
    access: "forager",
    body: suggestionRequestSchema,
    response: suggestionSchema,
  },
} as const satisfies Endpoints;
