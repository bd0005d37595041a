import { z } from "zod";
import { HARVEST_UNITS } from "@/core/quantities";
import { SNACK_TYPES } from "@/core/snacks";
import { VISIT_STATES } from "@/core/visits";
import { storedLegSchema } from "./storedLegs";

const arrivalSchema = z.object({
  /** The waypoint's. */
  key: z.string(),
  /** The length of the line that led here. */
  wayM: z.number(),
  // Chosen on arriving, so that neither a second tab nor a kill while saving logs anything twice.
  harvestId: z.string(),
  visitId: z.string(),
  picked: z
    .object({
      snackType: z.enum(SNACK_TYPES),
      plantId: z.string().nullable(),
      quantity: z.number(),
      unit: z.enum(HARVEST_UNITS),
    })
    .nullable(),
  said: z.enum(VISIT_STATES).nullable(),
});

export type Arrival = z.output<typeof arrivalSchema>;

export const guidedTripSchema = z.object({
  /** "paused" once its screen was left, and "ended" when cut short. */
  status: z.enum(["open", "paused", "ended"]),
  startedAtMs: z.number(),
  changedAtMs: z.number(),
  /** The keys of the waypoints that are behind, in order. One that was skipped has no arrival. */
  passed: z.array(z.string()),
  arrivals: z.array(arrivalSchema),
});

/** How far "Guide me" has got. It holds no position. */
export type GuidedTrip = z.output<typeof guidedTripSchema>;

export const detourSchema = z.object({ key: z.string(), leg: storedLegSchema, afterM: z.number() });

/** A new way to one waypoint, asked for after going `afterM` along the old one. */
export type Detour = z.output<typeof detourSchema>;

export function hasProgress(trip: GuidedTrip | null): boolean {
  return trip !== null && trip.passed.length + trip.arrivals.length > 0;
}
