import { create } from "zustand";
import { onAccountChange } from "../session/sessionStore";

/** What the planner's map and panel show. */
export type PlannerView =
  | { kind: "route" }
  | { kind: "picker" }
  | { kind: "leg"; waypointKey: string; stepIndex?: number };

export const usePlannerView = create<PlannerView>(() => ({ kind: "route" }));

export function showWholeRoute(): void {
  usePlannerView.setState({ kind: "route" }, true);
}

export function showPicker(): void {
  usePlannerView.setState({ kind: "picker" }, true);
}

export function showLeg(waypointKey: string, stepIndex?: number): void {
  usePlannerView.setState({ kind: "leg", waypointKey, stepIndex }, true);
}

onAccountChange(showWholeRoute);
