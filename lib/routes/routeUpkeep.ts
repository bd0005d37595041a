import type { StopSpot } from "@/core/api/routes";
import { reviseDraft, useDraft } from "./draftStore";
import { changeKeptRoutes, keptRoutes } from "./keptRoutes";
import { changesFrom, type StopNews } from "./stopNews";

/** The one way in which news of a spot reaches the planner and every kept route. */
export function reviseStops(news: StopNews): void {
  const changes = changesFrom(news, useDraft.getState());
  if (changes?.legs) reviseDraft((draft) => ({ ...changesFrom(news, draft), optimisation: null }));
  else if (changes) useDraft.setState((draft) => changesFrom(news, draft) ?? {});
  if (keptRoutes().some((route) => changesFrom(news, route)))
    changeKeptRoutes((routes) =>
      routes.map((route) => ({ ...route, ...changesFrom(news, route) })),
    );
}

export function forgetStopsThat(areGone: (spot: StopSpot) => boolean): void {
  reviseStops(({ spot }) => (spot && areGone(spot) ? null : spot));
}
