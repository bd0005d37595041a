import { z } from "zod";
import { latField, lngField } from "./fields";

export const TURNS = [
  "depart",
  "straight",
  "slight_left",
  "left",
  "sharp_left",
  "slight_right",
  "right",
  "sharp_right",
  "u_turn",
  "roundabout",
  "ferry",
  "off_road",
  "arrive",
] as const;
export type Turn = (typeof TURNS)[number];

export const LINE_PRECISION = 6;

export const stepSchema = z.object({
  turn: z.enum(TURNS),
  street: z.string().nullable(),
  distanceM: z.number().describe("From here to the next step."),
  lat: latField,
  lng: lngField,
  text: z.string().describe("The instruction in English. It holds no distance, so no unit."),
});
export type Step = z.infer<typeof stepSchema>;

export const legSchema = z.object({
  distanceM: z.number(),
  durationS: z.number(),
  offRoadM: z.number().describe("The part of distanceM between the stops and the ways they join."),
  estimated: z.boolean().describe("A straight line, for lack of road data or of a connection."),
  line: z.string().describe("From stop to stop, as an encoded polyline of precision 6."),
  startsOffRoad: z.boolean().describe("The line's first segment is a walk off the ways."),
  endsOffRoad: z.boolean().describe("The line's last segment is a walk off the ways."),
  steps: z.array(stepSchema).optional(),
});
export type Leg = z.infer<typeof legSchema>;

export const planSchema = z.object({
  order: z.array(z.int()).describe("Indexes into the stops, in the order of visiting."),
  distanceM: z.number(),
  durationS: z.number(),
  givenOrderDurationS: z
    .number()
    .optional()
    .describe("In an optimised plan: how long the stops would take in the order given."),
  legs: z.array(legSchema),
});
export type Plan = z.infer<typeof planSchema>;
