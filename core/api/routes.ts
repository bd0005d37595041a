import { z } from "zod";
import { t } from "../i18n";
import { userText } from "../text";
import { TIER_LIMITS } from "../tierLimits";
import { TRAVEL_MODES } from "../travelModes";
import type { Endpoints } from "./endpoint";
import {
  callerIdField,
  givenTimeField,
  idField,
  idParams,
  positionSchema,
  snackTypeField,
  timeField,
  timeZoneField,
} from "./fields";
import { foragerSchema } from "./foragers";
import { pageOf, pageQuery } from "./paging";
import { legSchema, planSchema } from "./plans";
import { spotSchema } from "./spots";

export const MIN_STOPS = 2;
export const MAX_STOPS = TIER_LIMITS.routeStops.premium;
export const MAX_ROUTE_NAME_LENGTH = 40;
export const GPX_MEDIA_TYPE = "application/gpx+xml";

export const ROUTE_VISIBILITIES = ["private", "link", "group"] as const;
export type RouteVisibility = (typeof ROUTE_VISIBILITIES)[number];

export const tooFewStops = (): string =>
  t("A route needs at least {min} stops.", { min: MIN_STOPS });
export const tooManyStops = (): string =>
  t("A route can have at most {max} stops.", { max: MAX_STOPS });
const repeatedStop = (): string => t("A spot can be in a route only once.");
const stopsMissing = (): string => t("List the route's stops.");

function areDistinct(ids: string[]): boolean {
  return new Set(ids).size === ids.length;
}

export const modeField = z.enum(TRAVEL_MODES, {
  error: () => t("The mode must be walk, cycle or drive."),
});

/** Clients in many languages write a missing option as null. */
export function option<Value>(
  schema: z.ZodType<Value, Value>,
): z.ZodOptional<z.ZodType<Value | undefined, Value | null>> {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

function switchField(name: string): ReturnType<typeof option<boolean>> {
  return option(z.boolean(t("{name} must be true or false.", { name })));
}

const planStopSchema = z.union([z.object({ spotId: idField }), positionSchema], {
  error: () => t("A stop is a spotId, or a lat within ±90 and a lng within ±180."),
});

export function spotIdsAmong(stops: z.output<typeof planStopSchema>[]): string[] {
  return stops.filter((stop) => "spotId" in stop).map((stop) => stop.spotId);
}

export const startField = z.object(positionSchema.shape, {
  error: () => t("The start needs a lat and a lng."),
});

const planRequestSchema = z.object({
  mode: modeField,
  stops: z
    .array(planStopSchema, { error: stopsMissing })
    .min(MIN_STOPS, { error: tooFewStops })
    .max(MAX_STOPS, { error: tooManyStops })
    .refine((stops) => areDistinct(spotIdsAmong(stops)), { error: repeatedStop }),
  optimise: switchField("optimise"),
  start: option(startField).describe("A fixed place before the first stop. Never stored"),
  roundTrip: switchField("roundTrip"),
  steps: switchField("steps"),
});

export type PlanRequest = z.output<typeof planRequestSchema>;

const stopSpotIdsField = z
  .array(idField, { error: stopsMissing })
  .max(MAX_STOPS, { error: tooManyStops })
  .refine(areDistinct, { error: repeatedStop });

const itineraryRequestSchema = planRequestSchema
  .omit({ stops: true, steps: true })
  .extend({ stopSpotIds: stopSpotIdsField });

export type ItineraryRequest = z.output<typeof itineraryRequestSchema>;

export const stopSpotSchema = spotSchema.pick({
  id: true,
  lat: true,
  lng: true,
  snackType: true,
  plantId: true,
  plantName: true,
  isPoisonous: true,
  description: true,
  seasonMonths: true,
  visibility: true,
  groupId: true,
});

export type StopSpot = z.output<typeof stopSpotSchema>;

const stopSchema = z.object({
  spotId: idField,
  spot: stopSpotSchema.nullable().describe("Null when the spot is unavailable"),
});

export type Stop = z.output<typeof stopSchema>;

export function availableSpots(stops: Stop[]): StopSpot[] {
  return stops.flatMap(({ spot }) => spot ?? []);
}

export const itinerarySchema = z.object({
  stops: z.array(stopSchema),
  legs: z.array(legSchema).describe("Between the available stops. Empty with fewer than 2 of them"),
  distanceM: z.number().nullable(),
  durationS: z.number().nullable(),
});

/** Stops in the order of visiting, as they are now, with the way between them. */
export type Itinerary = z.output<typeof itinerarySchema>;

export const routeNameSchema = z.object({
  name: userText(() => t("The name"), 1, MAX_ROUTE_NAME_LENGTH),
});

const newRouteSchema = routeNameSchema.extend({
  id: callerIdField,
  mode: modeField,
  stopSpotIds: stopSpotIdsField.min(MIN_STOPS, { error: tooFewStops }),
  roundTrip: switchField("roundTrip"),
  startFromHere: switchField("startFromHere"),
});

export type NewRoute = z.output<typeof newRouteSchema>;

const routeChangesSchema = newRouteSchema
  .omit({ id: true })
  .extend({
    visibility: z.enum(ROUTE_VISIBILITIES, { error: () => t("Choose who can see the route.") }),
    groupId: idField.nullable().describe("One of the owner's groups, for a visibility of `group`"),
    startsAt: givenTimeField
      .startsWith("2", { error: () => t("Check the year.") })
      .nullable()
      .describe("When the outing begins. Null takes the date away"),
    timeZone: timeZoneField.describe("The clock by which its page gives `startsAt`. UTC until set"),
  })
  .partial();
export type RouteChanges = z.output<typeof routeChangesSchema>;

const savedRouteSchema = itinerarySchema
  .extend({
    id: idField,
    name: z.string(),
    mode: modeField,
    stopSpotIds: z.array(idField),
    roundTrip: z.boolean(),
    startFromHere: z
      .boolean()
      .describe(
        "It starts wherever its user then is. The way from there and back is not in `legs`",
      ),
    visibility: z.enum(ROUTE_VISIBILITIES),
    groupId: idField.nullable(),
    startsAt: timeField.nullable(),
    sharedBy: foragerSchema.nullable().describe("Its owner. Null in one's own"),
    createdAt: timeField,
  })
  .meta({ id: "Route" });

export type SavedRoute = z.output<typeof savedRouteSchema>;

export const outingSchema = savedRouteSchema
  .pick({ id: true, name: true, mode: true, startsAt: true, sharedBy: true })
  .extend({ snackTypes: z.array(snackTypeField).describe("Of each stop that the caller can see") })
  .meta({ id: "Outing" });

/** A route that is shared with a group. */
export type Outing = z.output<typeof outingSchema>;

export const routesApi = {
  planRoute: {
    method: "post",
    path: "/routes/plan",
    summary: "The way through some stops, in their given or their fastest order",
    access: "forager",
    body: planRequestSchema,
    response: planSchema,
  },
  planItinerary: {
    method: "post",
    path: "/routes/itinerary",
    summary: "A plan with directions and each stop's spot, which passes over unavailable spots",
    access: "forager",
    body: itineraryRequestSchema,
    response: itinerarySchema.extend(planSchema.pick({ givenOrderDurationS: true }).shape),
  },
  exportItinerary: {
    method: "post",
    path: "/routes/itinerary/gpx",
    summary: "A route that has not been saved, as GPX 1.1",
    access: "forager",
    body: itineraryRequestSchema.extend(routeNameSchema.shape),
    download: GPX_MEDIA_TYPE,
  },
  listRoutes: {
    method: "get",
    path: "/routes",
    summary: "One's own saved routes, newest first, each whole and at most 10 a page",
    access: "forager",
    query: pageQuery,
    response: pageOf(savedRouteSchema),
  },
  createRoute: {
    method: "post",
    path: "/routes",
    summary: "Save a route",
    access: "forager",
    body: newRouteSchema,
    response: savedRouteSchema,
  },
  getRoute: {
    method: "get",
    path: "/routes/:id",
    summary: "An own or shared route, worked out afresh from the stops that the caller can see",
    access: "guest",
    params: idParams,
    response: savedRouteSchema,
  },
  updateRoute: {
    method: "patch",
    path: "/routes/:id",
    summary: "Rename, change or share one's own saved route",
    access: "forager",
    params: idParams,
    body: routeChangesSchema,
    response: savedRouteSchema,
  },
  deleteRoute: {
    method: "delete",
    path: "/routes/:id",
    summary: "Delete one's own saved route",
    access: "forager",
    params: idParams,
  },
  exportRoute: {
    method: "get",
    path: "/routes/:id/gpx",
    summary: "An own or shared route as GPX 1.1",
    access: "guest",
    params: idParams,
    download: GPX_MEDIA_TYPE,
  },
  listOutings: {
    method: "get",
    path: "/groups/:id/outings",
    summary:
      "The routes shared with a group: those to come, soonest first, then those with no date",
    access: "forager",
    params: idParams,
    query: pageQuery,
    response: pageOf(outingSchema),
  },
} as const satisfies Endpoints;
