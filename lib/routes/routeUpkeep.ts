import { availableSpots } from "@/core/api/routes";
import { recheckSpot } from "../spots/spotForgetting";
import type { SpotNews } from "../spots/spotNews";
import { reviseDraft, useDraft } from "./draftStore";
import { changeKeptRoutes, keptRoutes } from "./keptRoutes";
import { changesFrom, newsOfSpots, type StopNews } from "./stopNews";

/** The one way in which news of a spot reaches the planner and every kept route. */
export function reviseStops(news: StopNews): void {
  const changes = changesFrom(news, useDraft.getState());
  if (changes?.legs)
    reviseDraft((draft) => ({ ...changesFrom(news, draft), optimisation: null, detour: null }));
  else if (changes) useDraft.setState((draft) => changesFrom(news, draft) ?? {});
  if (keptRoutes().some((route) => changesFrom(news, route)))
    changeKeptRoutes((routes) =>
      routes.map((route) => ({ ...route, ...changesFrom(news, route) })),
    );
}

export function followSpotNews(news: SpotNews): void {
  if (news.kind === "heard") reviseStops(newsOfSpots(news.spots));
  if (news.kind === "gone") reviseStops(({ spot }) => (spot && news.isAbout(spot) ? null : spot));
  if (news.kind === "missing") {
    const spots = [useDraft.getState(), ...keptRoutes()].flatMap(({ stops }) =>
      availableSpots(stops),
    );
    for (const id of new Set(spots.filter(news.isAbout).map((spot) => spot.id)))
      void recheckSpot(id);
  }
}
