import { z } from "zod";
import type { SavedRoute } from "@/core/api/routes";
import { createStoredState } from "../storage/storedState";
import { noteDraftSaved, useDraft } from "./draftStore";
import { copiesWithin } from "./offlineCopies";
import { storedRouteSchema } from "./storedRoutes";

// Android cannot read back a value over 2 MB, and a character can take three bytes.
const MAX_STORED_CHARACTERS = 500_000;

/**
 * Saved routes for offline use, apart from the answer cache so that browsing never pushes them out.
 * Newest first, and null until the server has answered once.
 */
export const useKeptRoutes = createStoredState({
  name: "savedRoutes",
  scope: "signIn",
  schema: z.object({ routes: z.array(storedRouteSchema).nullable() }),
  initial: { routes: null },
});

export function keptRoutes(): SavedRoute[] {
  return useKeptRoutes.getState().routes ?? [];
}

export function changeKeptRoutes(change: (routes: SavedRoute[]) => SavedRoute[]): void {
  useKeptRoutes.setState(({ routes }) => ({
    routes: copiesWithin(change(routes ?? []), MAX_STORED_CHARACTERS),
  }));
}

/** Takes the list's first pages. Older copies stay for as long as more pages may hold them. */
export function keepListedRoutes(listed: SavedRoute[], hasMore: boolean): void {
  const oldest = listed.at(-1)?.createdAt ?? "";
  changeKeptRoutes((kept) => [
    ...listed,
    ...kept.filter(({ createdAt }) => hasMore && createdAt < oldest),
  ]);
}

export function noteRouteCreated(route: SavedRoute): void {
  changeKeptRoutes((kept) => [route, ...kept.filter(({ id }) => id !== route.id)]);
  noteDraftSaved(route);
}

export function noteRouteChanged(route: SavedRoute): void {
  changeKeptRoutes((routes) => routes.map((kept) => (kept.id === route.id ? route : kept)));
  if (useDraft.getState().saved?.id === route.id) noteDraftSaved(route);
}

export function noteRouteDeleted(id: string): void {
  changeKeptRoutes((routes) => routes.filter((kept) => kept.id !== id));
  if (useDraft.getState().saved?.id === id) useDraft.setState({ saved: null });
}
