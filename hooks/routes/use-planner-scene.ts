import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import type { Leg } from "@/core/api/plans";
import { useDraft } from "@/lib/routes/draftStore";
import { showWholeRoute, usePlannerView, type PlannerView } from "@/lib/routes/plannerView";
import type { RouteDraft } from "@/lib/routes/routeDraft";
import { waypointsOf, type Waypoint } from "@/lib/routes/waypoints";
import { useOverlay } from "../shell/use-overlay";
import { useIsOffline } from "../use-is-offline";

export interface LegScene {
  kind: "leg";
  waypoint: Waypoint;
  leg: Leg;
  stepIndex?: number;
  previous?: Waypoint;
  next?: Waypoint;
}

export type PlannerScene = { kind: "empty" | "route" | "picker" } | LegScene;

function sceneOf(view: PlannerView, draft: RouteDraft, isOffline: boolean): PlannerScene {
  if (view.kind === "picker" && !isOffline) return view;
  if (view.kind === "leg") {
    const reached = waypointsOf(draft).filter(({ leg }) => leg);
    const at = reached.findIndex(({ key }) => key === view.waypointKey);
    const [previous, waypoint, next] = [reached[at - 1], reached[at], reached[at + 1]];
    if (waypoint?.leg) return { ...view, waypoint, leg: waypoint.leg, previous, next };
  }
  return { kind: draft.stops.length > 0 ? "route" : "empty" };
}

/** The planner's view, as far as it can be shown. Back returns to the whole route. */
export function usePlannerScene(): PlannerScene {
  const scene = sceneOf(usePlannerView(), useDraft(), useIsOffline());
  const isFocused = useIsFocused();
  const isAside = scene.kind === "picker" || scene.kind === "leg";

  useEffect(() => {
    // A view that lost its leg or its signal must not spring back later.
    if (!isAside) showWholeRoute();
  }, [isAside]);
  useOverlay(showWholeRoute, isAside && isFocused);
  return scene;
}
