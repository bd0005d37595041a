import type { StopSpot } from "@/core/api/routes";
import { reviseDraft, useDraft } from "./draftStore";
import { keepRoutes, keptRoutes } from "./keptRoutes";
import { withoutSpots } from "./offlineCopies";

/** Makes spots that have gone out of sight unavailable in every route on the device. */
export function forgetStopsThat(areGone: (spot: StopSpot) => boolean): void {
  const draftLeft = withoutSpots(useDraft.getState(), areGone);
  if (draftLeft) reviseDraft({ ...draftLeft, optimisation: null });
  const routes = keptRoutes();
  if (routes.some((route) => withoutSpots(route, areGone))) {
    keepRoutes(routes.map((route) => ({ ...route, ...withoutSpots(route, areGone) })));
  }
}
