import { z } from "zod";
import { ROUTE_VISIBILITIES, type SavedRoute, type StopSpot } from "@/core/api/routes";
import { VISIBILITIES } from "@/core/api/spots";
import { namesPoisonousPlant } from "@/core/plants/spotPlant";
import { SNACK_TYPES } from "@/core/snacks";
import { TRAVEL_MODES } from "@/core/travelModes";
import { detourSchema, guidedTripSchema } from "./guidedTrip";
import type { RouteDraft } from "./routeDraft";
import { storedLegSchema } from "./storedLegs";

// What devices hold. A field that earlier releases did not store needs a default here.

const position = z.object({ lat: z.number(), lng: z.number() });

const stopSpot: z.ZodType<StopSpot> = position
  .extend({
    id: z.string(),
    snackType: z.enum(SNACK_TYPES),
    plantId: z.string().nullable().default(null),
    plantName: z.string().nullable(),
    isPoisonous: z.boolean().default(false),
    description: z.string(),
    seasonMonths: z.array(z.int()),
    visibility: z.enum(VISIBILITIES),
    groupId: z.string().nullable(),
  })
  .overwrite((spot) => ({ ...spot, isPoisonous: spot.isPoisonous || namesPoisonousPlant(spot) }));

const plan = z.object({
  stops: z.array(z.object({ spotId: z.string(), spot: stopSpot.nullable() })),
  legs: z.array(storedLegSchema),
  distanceM: z.number().nullable(),
  durationS: z.number().nullable(),
});

const options = z.object({
  mode: z.enum(TRAVEL_MODES),
  roundTrip: z.boolean(),
  startFromHere: z.boolean().default(false),
});

const saved = options.extend({
  id: z.string(),
  name: z.string(),
  stopSpotIds: z.array(z.string()),
  visibility: z.enum(ROUTE_VISIBILITIES).default("private"),
  groupId: z.string().nullable().default(null),
  startsAt: z.string().nullable().default(null),
  // A device keeps only its user's own routes.
  sharedBy: z.null().default(null),
});

export const storedRouteSchema: z.ZodType<SavedRoute> = saved.extend({
  ...plan.shape,
  createdAt: z.string(),
});

const suggestion = z.object({
  wish: z.object({
    mode: z.enum(TRAVEL_MODES),
    minutes: z.number(),
    types: z.array(z.enum(SNACK_TYPES)).optional(),
    plant: z.string().optional(),
    variant: z.int().optional(),
  }),
  seenRipeOn: z.record(z.string(), z.string()),
});

export const storedDraftSchema: z.ZodType<RouteDraft> = options
  .extend({
    ...plan.shape,
    start: position.nullable(),
    saved: saved.nullable(),
    optimisation: z.object({ savedS: z.number(), previousSpotIds: z.array(z.string()) }).nullable(),
    suggestion: suggestion.nullable().default(null),
    leftOut: z
      .object({ count: z.int(), titles: z.array(z.string()) })
      .nullable()
      .default(null),
    handedOver: z.array(z.string()),
    guided: guidedTripSchema.nullable().default(null),
    detour: detourSchema.nullable().default(null),
    edition: z.int(),
  })
  // Release 1.0.0 stored the position alone.
  .overwrite((draft) => ({ ...draft, startFromHere: draft.startFromHere || draft.start !== null }));
