import { z } from "zod";
import { t } from "../i18n";
import { PICKING_ACCESSES } from "../pickingAccess";
import { YIELDS } from "../snacks";
import { optionalUserText, userText } from "../text";
import { DAY_MS } from "../time";
import { VISIT_STATES } from "../visits";
import type { Endpoints } from "./endpoint";
import {
  idField,
  idParams,
  latField,
  lngField,
  monthField,
  plantIdField,
  snackTypeField,
  timeField,
} from "./fields";
import { foragerSchema } from "./foragers";

export const VISIBILITIES = ["public", "private", "group"] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const DESCRIPTION_LENGTH = { min: 10, max: 500 };
export const MAX_PLANT_NAME_LENGTH = 60;
export const DUPLICATE_RADIUS_M = 15;

/** A spot deleted sooner than this after its acceptance loses what it earned. */
export const PIN_REVERSAL_MS = DAY_MS;

const accessField = z.enum(PICKING_ACCESSES, {
  error: () => t("Choose whether one may pick here."),
});

export const sightingSchema = z.object({
  state: z.enum(VISIT_STATES, { error: () => t("Choose unripe, ripe, nothing left or gone.") }),
  seenOn: z.iso.date(),
});
const visibilityField = z.enum(VISIBILITIES, { error: () => t("Choose who can see the spot.") });
const yieldField = z.enum(YIELDS, { error: () => t("Choose a small, medium or large yield.") });

export const spotSchema = z
  .object({
    id: idField,
    lat: latField,
    lng: lngField,
    snackType: snackTypeField,
    plantId: z.string().nullable(),
    plantName: z.string().nullable(),
    isPoisonous: z.boolean(),
    description: z.string(),
    yield: yieldField,
    yieldIsKnown: z
      .boolean()
      .describe("False when nobody has seen the yield, which is then not shown"),
    access: accessField,
    lastVisit: sightingSchema.nullable(),
    seasonMonths: z.array(monthField),
    seasonIsUsual: z.boolean().describe("The months are the species' usual ones, not observed"),
    visibility: visibilityField,
    groupId: idField.nullable(),
    status: z.enum(["active", "hidden"]),
    authorId: idField.nullable(),
    author: foragerSchema.nullable().describe("Null when imported, or left by a deleted account"),
    credit: z.string().nullable().describe("The source and licence of an imported spot"),
    photoIds: z.array(idField),
    ratingSum: z.int(),
    ratingCount: z.int(),
    likeCount: z.int(),
    myStars: z.int().nullable(),
    likedByMe: z.boolean(),
    createdAt: timeField,
    updatedAt: timeField,
  })
  .meta({ id: "Spot" });

export type Spot = z.output<typeof spotSchema>;

export const spotFields = z.object({
  lat: latField,
  lng: lngField,
  snackType: snackTypeField,
  description: userText(() => t("The description"), DESCRIPTION_LENGTH.min, DESCRIPTION_LENGTH.max),
  yield: yieldField,
  seasonMonths: z
    .array(monthField, { error: () => t("List the season's months.") })
    .max(12, { error: () => t("A year has 12 months.") }),
  visibility: visibilityField,
  groupId: idField.nullish(),
  yieldIsKnown: z.boolean().optional(),
  access: accessField.optional(),
  plantId: plantIdField.nullish(),
  plantName: optionalUserText(() => t("The plant name"), MAX_PLANT_NAME_LENGTH),
});

export const chooseGroupMessage = (): string => t("Choose a group.");

export const newSpotSchema = spotFields
  .extend({ id: idField })
  .refine((spot) => spot.visibility !== "group" || spot.groupId, {
    path: ["groupId"],
    error: chooseGroupMessage,
  });

export type NewSpot = z.output<typeof newSpotSchema>;

const spotChangesSchema = spotFields.partial();
export type SpotChanges = z.output<typeof spotChangesSchema>;

export const paySchema = z.object({
  earned: z.int().describe("The Snackberries granted: less than usual at the day's cap"),
  repaid: z.int().describe("How many of those settled an earlier reversal, and missed the balance"),
});

export type Pay = z.output<typeof paySchema>;

export const spotsApi = {
  createSpot: {
    method: "post",
    path: "/spots",
    summary: "Drop a marker. Sending the same id again changes nothing",
    access: "forager",
    body: newSpotSchema,
    response: spotSchema.extend(paySchema.shape),
  },
  getSpot: {
    method: "get",
    path: "/spots/:id",
    summary: "One spot",
    access: "guest",
    params: idParams,
    response: spotSchema,
  },
  updateSpot: {
    method: "patch",
    path: "/spots/:id",
    summary: "Edit one's own spot",
    access: "forager",
    params: idParams,
    body: spotChangesSchema,
    response: spotSchema,
  },
  deleteSpot: {
    method: "delete",
    path: "/spots/:id",
    summary: "Delete one's own spot. Answers with the spot as it was",
    access: "forager",
    params: idParams,
    response: spotSchema,
  },
} as const satisfies Endpoints;
