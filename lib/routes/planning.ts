import { replaceEqualDeep } from "@tanstack/react-query";
import { routesApi, type Itinerary } from "@/core/api/routes";
import { callApi, callApiUntil } from "../api/client";
import { forgetSpot } from "../spots/spotForgetting";
import { editStops, useDraft } from "./draftStore";
import { itineraryRequestOf, type RouteDraft } from "./routeDraft";
import { reviseStops } from "./routeUpkeep";
import { newsOfStops } from "./stopNews";

/** Drops an answer for a route that has changed since it was asked about. */
function takePlan({ edition }: RouteDraft, plan: Itinerary & Partial<RouteDraft>): void {
  if (useDraft.getState().edition !== edition) return;
  // What is unchanged stays the same object, so that its rows and lines are not drawn again.
  useDraft.setState((draft) =>
    draft.edition === edition ? replaceEqualDeep(draft, { ...draft, ...plan }) : {},
  );
  reviseStops(newsOfStops(plan.stops));
  for (const { spotId, spot } of plan.stops) if (!spot) forgetSpot(spotId);
}

/** Brings the draft's spots, line and totals up to date. */
export async function workOutDraft(signal: AbortSignal): Promise<void> {
  const draft = useDraft.getState();
  const body = itineraryRequestOf(draft);
  takePlan(draft, await callApiUntil(signal, routesApi.planItinerary, { body }));
}

export async function optimiseDraft(): Promise<void> {
  const draft = useDraft.getState();
  const body = { ...itineraryRequestOf(draft), optimise: true };
  const { givenOrderDurationS = 0, ...itinerary } = await callApi(routesApi.planItinerary, {
    body,
  });
  const savedS = givenOrderDurationS - (itinerary.durationS ?? 0);
  const gain = { savedS, previousSpotIds: body.stopSpotIds };
  // A second tap finds nothing more, and must not take away the first one's Undo.
  const optimisation = savedS > 0 ? gain : (draft.optimisation ?? gain);
  takePlan(draft, { ...itinerary, optimisation, edition: draft.edition + 1 });
}

export function undoOptimise(): void {
  const order = useDraft.getState().optimisation?.previousSpotIds ?? [];
  editStops((stops) =>
    [...stops].sort((a, b) => order.indexOf(a.spotId) - order.indexOf(b.spotId)),
  );
}
