import { z } from "zod";
import { t } from "../i18n";
import { userText } from "../text";
import type { Endpoints } from "./endpoint";
import {
  callerIdField,
  idField,
  idParams,
  latField,
  lngField,
  snackTypeField,
  timeField,
  wholeNumberWithin,
} from "./fields";
import { MAX_PAGE_SIZE, pageOf, pageQuery } from "./paging";
import { spotSchema } from "./spots";

export const ZONE_RADIUS_M = { min: 500, max: 5000 };
export const MAX_ZONE_NAME_LENGTH = 40;
export const unnamedZone = (): string => t("Watch zone");

const zoneSchema = z
  .object({
    id: idField,
    userId: idField,
    name: z.string(),
    lat: latField,
    lng: lngField,
    radiusM: z.int(),
    active: z.boolean(),
    createdAt: timeField,
  })
  .meta({ id: "WatchZone" });

export type Zone = z.output<typeof zoneSchema>;

const zoneNameField = userText(() => t("The name"), 0, MAX_ZONE_NAME_LENGTH)
  .nullable()
  .transform((name) => name || unnamedZone());

const radiusField = wholeNumberWithin(ZONE_RADIUS_M.min, ZONE_RADIUS_M.max, () =>
  t("The radius must be from 0.5 to 5 km, in whole metres."),
);

const newZoneSchema = z.object({
  id: callerIdField,
  name: zoneNameField.default(unnamedZone),
  lat: latField,
  lng: lngField,
  radiusM: radiusField,
});
export type NewZone = z.output<typeof newZoneSchema>;

const zoneChangesSchema = z
  .object({ name: zoneNameField, radiusM: radiusField, active: z.boolean() })
  .partial();
export type ZoneChanges = z.output<typeof zoneChangesSchema>;

export const pushSchema = z
  .object({
    id: idField,
    zoneId: idField,
    zoneName: z.string(),
    spotIds: z.array(idField),
    snackType: snackTypeField.nullable().describe("Null when the spots are of several types"),
    wasShown: z.boolean().describe("One of the user's devices has shown it"),
    isRead: z.boolean().describe("It has been read in the inbox"),
    createdAt: timeField,
  })
  .meta({ id: "Push" });

export type Push = z.output<typeof pushSchema>;

export const zonesApi = {
  listZones: {
    method: "get",
    path: "/zones",
    summary: "One's own watch zones",
    access: "forager",
    query: pageQuery,
    response: pageOf(zoneSchema),
  },
  createZone: {
    method: "post",
    path: "/zones",
    summary: "Watch an area for new spots",
    access: "forager",
    body: newZoneSchema,
    response: zoneSchema,
  },
  updateZone: {
    method: "patch",
    path: "/zones/:id",
    summary: "Rename, resize, pause or resume a zone",
    access: "forager",
    params: idParams,
    body: zoneChangesSchema,
    response: zoneSchema,
  },
  deleteZone: {
    method: "delete",
    path: "/zones/:id",
    summary: "Delete a zone",
    access: "forager",
    params: idParams,
  },
  listPushes: {
    method: "get",
    path: "/pushes",
    summary: "The past 30 days' zone alerts, newest first",
    access: "forager",
    query: pageQuery,
    response: pageOf(pushSchema),
  },
  markPushesShown: {
    method: "post",
    path: "/pushes/shown",
    summary:
      "Say that this device has shown some alerts, so that one which signs in later does not",
    access: "forager",
    body: z.object({ ids: z.array(idField).max(MAX_PAGE_SIZE) }),
  },
  listPushSpots: {
    method: "get",
    path: "/pushes/:id/spots",
    summary: "The spots of one alert",
    access: "forager",
    params: idParams,
    query: pageQuery,
    response: pageOf(spotSchema),
  },
} as const satisfies Endpoints;
