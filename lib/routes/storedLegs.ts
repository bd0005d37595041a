import { z } from "zod";
import { legSchema, stepSchema, type Leg, type StepAction, type Turn } from "@/core/api/plans";
import { distanceM } from "@/core/geo";
import { pointsOf } from "@/core/legLines";

const SAME_POINT_M = 1;

const ACTIONS_BY_TURN: Partial<Record<Turn, StepAction>> = {
  depart: "depart",
  roundabout: "roundabout",
  ferry: "ferry",
  off_road: "walk",
  arrive: "arrive",
};

const { shape } = legSchema;

/** A leg as devices hold it, with what release 1.0.0 did not store filled in. */
export const storedLegSchema: z.ZodType<Leg> = legSchema
  .extend({
    ascentM: shape.ascentM.default(null),
    descentM: shape.descentM.default(null),
    profile: shape.profile.default(null),
    cautions: shape.cautions.default([]),
    crossesObstacle: shape.crossesObstacle.default(false),
    onFoot: shape.onFoot.default(false),
    startParking: shape.startParking.default(null),
    endParking: shape.endParking.default(null),
    steps: z.array(stepSchema.partial({ action: true, point: true })).optional(),
  })
  .transform(({ steps, ...leg }): Leg => {
    if (!steps) return leg;
    const line = steps.some(({ point }) => point === undefined) ? pointsOf(leg) : [];
    let point = 0;
    const placed = steps.map((step) => {
      const found =
        step.point ??
        line.findIndex((each, at) => at >= point && distanceM(each, step) < SAME_POINT_M);
      point = Math.max(point, found);
      return { ...step, point, action: step.action ?? ACTIONS_BY_TURN[step.turn] ?? "turn" };
    });
    return { ...leg, steps: placed };
  });
