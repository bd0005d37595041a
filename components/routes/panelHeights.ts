import type { PlannerScene } from "@/hooks/routes/use-planner-scene";
import { space } from "@/lib/theme/tokens";

export const RESTING_STEP = 1;

/** Lowered and at rest. A route at rest shows its controls and four stops, and the picker three spots. */
const WANTED_HEIGHTS: Record<PlannerScene["kind"], [number, number]> = {
  empty: [60, 256],
  picker: [70, 300],
  route: [164, 384],
  leg: [70, 320],
};

const MIN_ROOM = 120;

/** The panel's three heights, within the room under the header. */
export function panelHeights(kind: PlannerScene["kind"], room: number): number[] {
  const [lowered, resting] = WANTED_HEIGHTS[kind];
  const raised = Math.max(room, MIN_ROOM) - space.sm;
  return [Math.min(lowered, 0.48 * raised), Math.min(resting, 0.66 * raised), raised].map(
    Math.round,
  );
}
