import type { StopSpot } from "@/core/api/routes";
import { currentAccountId, onAccountChange } from "../session/sessionStore";
import { createStoredState } from "../storage/storedState";
import { reviseDraft, useDraft } from "./draftStore";
import { keepRoutes, keptRoutes, NO_KEPT_ROUTES, useKeptRoutes } from "./keptRoutes";
import { withoutSpots } from "./offlineCopies";
import { showWholeRoute } from "./plannerView";
import { EMPTY_DRAFT } from "./routeDraft";

const useRouteOwner = createStoredState("routeOwner", { accountId: null as string | null });

function handRoutesTo(accountId: string | null): void {
  if (useRouteOwner.getState().accountId === accountId) return;
  reviseDraft(EMPTY_DRAFT);
  showWholeRoute();
  useKeptRoutes.setState(NO_KEPT_ROUTES);
  useRouteOwner.setState({ accountId });
}

/** Makes spots that have gone out of sight unavailable in every route on the device. */
export function forgetStopsThat(areGone: (spot: StopSpot) => boolean): void {
  const draftLeft = withoutSpots(useDraft.getState(), areGone);
  if (draftLeft) reviseDraft({ ...draftLeft, optimisation: null });
  const routes = keptRoutes();
  if (routes.some((route) => withoutSpots(route, areGone))) {
    keepRoutes(routes.map((route) => ({ ...route, ...withoutSpots(route, areGone) })));
  }
}

/** Wipes the routes on the device whenever their account is not the one signed in. Returns a stop. */
export function watchRouteOwner(): () => void {
  handRoutesTo(currentAccountId());
  return onAccountChange(handRoutesTo);
}
