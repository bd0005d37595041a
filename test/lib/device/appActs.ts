// What the screens ask of lib/, without the screens.
import { AppState } from "react-native";
import { mapApi } from "@/core/api/map";
import { callApi } from "@/lib/api/client";
import { noteReachability } from "@/lib/api/connection";
import { queryClient, queryKeyOf } from "@/lib/api/queryCache";
import { deleteOwnSpot } from "@/lib/edits/editDeletion";
import { holdEdit, retryEdit, runOutbox } from "@/lib/edits/editSending";
import { useQueuedEdits } from "@/lib/edits/queuedEdits";
import { usePreferences } from "@/lib/preferences/preferencesStore";
import { useDraft } from "@/lib/routes/draftStore";
import { currentAccountId } from "@/lib/session/sessionStore";
import { draftOf } from "@/lib/spotForm/spotDraft";
import { watchAnswers } from "@/lib/spots/answerWatch";
import { useKeptAreas } from "@/lib/spots/keptAreas";
import { knownSpotsLoaded } from "@/lib/spots/knownSpots";
import { spotsOnDevice } from "@/lib/spots/shownSpots";

export { lastCamera } from "@/lib/map/lastCamera";
export { submit } from "@/lib/edits/editSending";
export { currentAccountId, endSession, startSession, useSession } from "@/lib/session/sessionStore";
export { draftAt, noteAudience } from "@/lib/spotForm/spotDraft";
export { saveSpot } from "@/lib/spotForm/spotSaving";
export { spotsOnDevice, useDraft, useKeptAreas, usePreferences };

export async function launch() {
  await knownSpotsLoaded();
  watchAnswers();
  runOutbox();
}

export function comeToForeground() {
  noteReachability(true);
  AppState.comeToForeground();
}

export function lookAround(place) {
  const input = { query: { ...place, limit: 100 } };
  void queryClient.prefetchQuery({
    queryKey: queryKeyOf(currentAccountId(), mapApi.listNearby, input),
    queryFn: () => callApi(mapApi.listNearby, input),
    staleTime: 0,
    networkMode: "always",
  });
}

export const queuedEdits = () => useQueuedEdits.getState().items;
export const retryAll = () => Promise.all(queuedEdits().map(({ body }) => retryEdit(body.id)));
export const openEditForm = (spot) => ({ before: draftOf(spot), close: holdEdit(spot.id) });
export const askToDelete = ({ id }) => ({ confirm: () => deleteOwnSpot(id), close: holdEdit(id) });
export const everythingShown = () => ({
  preferences: usePreferences.getState(),
  routeDraft: useDraft.getState(),
  keptAreas: useKeptAreas.getState(),
  spots: Object.fromEntries(spotsOnDevice().map((spot) => [spot.id, spot])),
  queue: queuedEdits().map(({ kind, body }) => ({ kind, body })),
});
