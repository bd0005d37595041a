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

/** What a step asks for, which decides its sentence. `turn` decides its arrow. */
export const STEP_ACTIONS = [
  "depart",
  "turn",
  "stay",
  "fork",
  "roundabout",
  "ferry",
  "walk_to_way",
  "walk",
  "park",
  "cycle",
  "drive",
  "estimate",
  "arrive",
] as const;
export type StepAction = (typeof STEP_ACTIONS)[number];

export const WAY_KINDS = [
  "road",
  "motorway",
  "slip_road",
  "roundabout",
  "track",
  "path",
  "cycleway",
  "steps",
  "ferry",
] as const;
export type WayKind = (typeof WAY_KINDS)[number];

export const HEADINGS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;
export type Heading = (typeof HEADINGS)[number];

/** `bearing` is in degrees clockwise from north, within ±360. */
export function headingOf(bearing: number): Heading {
  return HEADINGS[Math.round((bearing + 360) / 45) % HEADINGS.length];
}

export const CAUTIONS = ["ford", "mountain_path", "steps", "ferry", "sometimes_closed"] as const;
export type Caution = (typeof CAUTIONS)[number];

export const LINE_PRECISION = 6;
export const PROFILE_PRECISION = 1;

const pointField = z.int().describe("Its place among the points of the leg's line, from 0.");

export const stepSchema = z.object({
  turn: z.enum(TURNS),
  action: z.enum(STEP_ACTIONS),
  street: z.string().nullable(),
  way: z.enum(WAY_KINDS).optional().describe("What the step leads onto. Missing off the ways."),
  heading: z.enum(HEADINGS).optional().describe("For a step that sets out."),
  exit: z.int().optional().describe("Which exit to take from a roundabout, from 1."),
  distanceM: z.number().describe("From here to the next step."),
  point: pointField,
  lat: latField,
  lng: lngField,
  text: z.string().describe("The instruction in words. It holds no distance, so no unit."),
});
export type Step = z.infer<typeof stepSchema>;

const parkingSchema = z.object({
  lat: latField,
  lng: lngField,
  point: pointField,
  walkM: z.number().describe("The part of distanceM between here and the stop."),
});
export type Parking = z.infer<typeof parkingSchema>;

const climbField = z.number().nullable().describe("Null unless terrain covers the whole leg.");

export const legSchema = z.object({
  distanceM: z.number(),
  durationS: z.number(),
  ascentM: climbField,
  descentM: climbField,
  cautions: z.array(z.enum(CAUTIONS)),
  offRoadM: z.number().describe("The part of distanceM between the stops and the ways they join."),
  estimated: z.boolean().describe("A straight line, for lack of road data or of a connection."),
  crossesObstacle: z
    .boolean()
    .describe("A stop's only way lies across water, a railway, a motorway or a cliff."),
  onFoot: z.boolean().describe("The car or bicycle stays parked, and all of the leg is walked."),
  startParking: parkingSchema
    .nullable()
    .describe("Where the car or bicycle is fetched, after a walk along paths."),
  endParking: parkingSchema
    .nullable()
    .describe("Where the car or bicycle is left, before a walk along paths."),
  line: z.string().describe("From stop to stop, as an encoded polyline of precision 6."),
  profile: z
    .string()
    .nullable()
    .describe("Metres along the leg and above the sea, as an encoded polyline of precision 1."),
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
