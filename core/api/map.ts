import { z } from "zod";
import { t } from "../i18n";
import type { FilterName, SpotFilters } from "../spotFilters";
import type { Endpoints } from "./endpoint";
import {
  idField,
  latField,
  lngField,
  monthField,
  numberWithin,
  plantIdField,
  snackTypeField,
  urlFlag,
  urlList,
  urlNumber,
  wholeNumberWithin,
} from "./fields";
import { DEFAULT_PAGE_SIZE, pageOf, pageQuery } from "./paging";
import { spotSchema } from "./spots";

export const MAX_ZOOM = 20;
export const MAX_MAP_SPOTS = 500;
export const MAX_NEARBY_PAGE_SIZE = 500;

const MAX_RADIUS_M = 20_100_000;
const bboxMessage = (): string => t("A box is four numbers: west, south, east, north.");

const bboxField = urlList(
  z
    .tuple([urlNumber(lngField), urlNumber(latField), urlNumber(lngField), urlNumber(latField)], {
      error: bboxMessage,
    })
    .refine(([, south, , north]) => south <= north, {
      error: () => t("A box's south can't be above its north."),
    }),
).describe("west,south,east,north. A west greater than the east crosses the antimeridian");

const filterFields = {
  types: urlList(z.array(snackTypeField)).optional(),
  month: urlNumber(monthField).optional(),
  minRating: urlNumber(
    wholeNumberWithin(1, 5, () => t("A minimum rating is 1 to 5 stars.")),
  ).optional(),
  radiusM: urlNumber(
    numberWithin(0, MAX_RADIUS_M, () => t("A distance is 0 to 20,100,000 metres.")),
  )
    .optional()
    .describe("Only spots this near to lat and lng"),
  groupId: idField.optional().describe("Only the spots of this group of the caller's"),
  plant: plantIdField.optional().describe("Only this plant. A genus takes in its species"),
  ripe: urlFlag
    .optional()
    .describe("Only spots whose latest visit says ripe and is at most 10 days old"),
  mine: urlFlag.optional().describe("Only the caller's own spots"),
} satisfies { [Name in FilterName]: z.ZodType<SpotFilters[Name]> };

const mapQuerySchema = z
  .object({
    bbox: bboxField,
    zoom: urlNumber(
      numberWithin(0, MAX_ZOOM, () => t("Zoom runs from 0 to {max}.", { max: MAX_ZOOM })),
    ).describe("The world is 256 points wide at zoom 0. A fraction is rounded down"),
    lat: urlNumber(latField).optional(),
    lng: urlNumber(lngField).optional(),
    ...filterFields,
  })
  .refine(
    ({ radiusM, lat, lng }) => radiusM === undefined || (lat !== undefined && lng !== undefined),
    { path: ["radiusM"], error: () => t("A distance needs the lat and lng that it runs from.") },
  );

const nearbyQuerySchema = pageQuery.extend({
  lat: urlNumber(latField),
  lng: urlNumber(lngField),
  bbox: bboxField.optional(),
  ...filterFields,
  limit: urlNumber(
    wholeNumberWithin(1, MAX_NEARBY_PAGE_SIZE, () =>
      t("A page holds 1 to {max} spots.", { max: MAX_NEARBY_PAGE_SIZE }),
    ),
  ).default(DEFAULT_PAGE_SIZE),
});

const mapSpotSchema = spotSchema
  .pick({
    id: true,
    lat: true,
    lng: true,
    snackType: true,
    visibility: true,
    plantId: true,
    isPoisonous: true,
    lastVisit: true,
  })
  .meta({ id: "MapSpot" });

export type MapSpot = z.output<typeof mapSpotSchema>;

const clusterSchema = z
  .object({
    lat: latField,
    lng: lngField,
    count: z.int().min(2).describe("All of its spots, also those just outside the box"),
    bounds: z.tuple([lngField, latField, lngField, latField]).describe("A box around its spots"),
    expansionZoom: z
      .int()
      .nullable()
      .describe("The zoom that opens it. Null when none can: list its bounds with /nearby"),
  })
  .meta({ id: "Cluster" });

export type Cluster = z.output<typeof clusterSchema>;

const mapAnswerSchema = z.object({
  clusters: z.array(clusterSchema),
  spots: z.array(mapSpotSchema).max(MAX_MAP_SPOTS),
});

export type MapAnswer = z.output<typeof mapAnswerSchema>;

const nearbySpotSchema = spotSchema.extend({ distanceM: z.number() });
export type NearbySpot = z.output<typeof nearbySpotSchema>;

const nearbyPageSchema = pageOf(nearbySpotSchema).extend({
  total: z.int().describe("The spots on all pages together"),
});

export type NearbyPage = z.output<typeof nearbyPageSchema>;

export const mapApi = {
  getMap: {
    method: "get",
    path: "/map",
    summary: "Every matching spot in a box, as a marker or counted in one cluster",
    access: "guest",
    query: mapQuerySchema,
    response: mapAnswerSchema,
  },
  listNearby: {
    method: "get",
    path: "/nearby",
    summary: "Matching spots, nearest first",
    access: "guest",
    query: nearbyQuerySchema,
    response: nearbyPageSchema,
  },
} as const satisfies Endpoints;
