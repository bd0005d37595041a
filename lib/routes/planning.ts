import { routesApi } from "@/core/api/routes";
import { callApi, callApiUntil } from "../api/client";
import { forgetSpot } from "../offline/spotForgetting";
import { editDraft, reviseDraft, useDraft } from "./draftStore";
import { itineraryRequestOf } from "./routeDraft";

function isCurrent({ edition }: { edition: number }): boolean {
  return useDraft.getState().edition === edition;
}

/** Brings the draft's spots, line and totals up to date. */
export async function workOutDraft(signal: AbortSignal): Promise<void> {
  const draft = useDraft.getState();
  const body = itineraryRequestOf(draft);
  const itinerary = await callApiUntil(signal, routesApi.planItinerary, { body });
  if (!isCurrent(draft)) return;
  useDraft.setState(itinerary);
  for (const { spotId, spot } of itinerary.stops) if (!spot) forgetSpot(spotId);
}

export async function optimiseDraft(): Promise<void> {
  const draft = useDraft.getState();
  const body = { ...itineraryRequestOf(draft), optimise: true };
  const { givenOrderDurationS = 0, ...itinerary } = await callApi(routesApi.planItinerary, {
    body,
  });
  if (!isCurrent(draft)) return;
  const savedS = givenOrderDurationS - (itinerary.durationS ?? 0);
  const gain = { savedS, previousSpotIds: body.stopSpotIds };
  // A second tap finds nothing more, and must not take away the first one's Undo.
  reviseDraft({ ...itinerary, optimisation: savedS > 0 ? gain : (draft.optimisation ?? gain) });
}

export function undoOptimise(): void {
  const { stops, optimisation } = useDraft.getState();
  const order = optimisation?.previousSpotIds ?? [];
  editDraft({
    stops: [...stops].sort((a, b) => order.indexOf(a.spotId) - order.indexOf(b.spotId)),
  });
}
