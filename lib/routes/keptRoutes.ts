import { z } from "zod";
import type { SavedRoute } from "@/core/api/routes";
import { createStoredState } from "../storage/storedState";
import { noteDraftSaved, useDraft } from "./draftStore";
import { copiesWithin } from "./offlineCopies";

// Android cannot read back a value over 2 MB, and a character can take three bytes.
const MAX_STORED_CHARACTERS = 500_000;

interface KeptRoutes {
  /** Newest first. Null until the server has answered once. */
  routes: SavedRoute[] | null;
  refreshedOn: string | null;
}

export const NO_KEPT_ROUTES: KeptRoutes = { routes: null, refreshedOn: null };

/** Saved routes for offline use, apart from the answer cache so that browsing never pushes them out. */
export const useKeptRoutes = createStoredState({
  name: "savedRoutes",
  scope: "signIn",
  schema: z.custom<KeptRoutes>(),
  initial: NO_KEPT_ROUTES,
});

export function keptRoutes(): SavedRoute[] {
  return useKeptRoutes.getState().routes ?? [];
}

export function keepRoutes(routes: SavedRoute[]): void {
  useKeptRoutes.setState({ routes: copiesWithin(routes, MAX_STORED_CHARACTERS) });
}

/** Takes the list's first pages. Older copies stay for as long as more pages may hold them. */
export function keepListedRoutes(listed: SavedRoute[], hasMore: boolean): void {
  const oldest = listed.at(-1)?.createdAt ?? "";
  keepRoutes([...listed, ...keptRoutes().filter(({ createdAt }) => hasMore && createdAt < oldest)]);
}

export function noteRouteCreated(route: SavedRoute): void {
  keepRoutes([route, ...keptRoutes()]);
  noteDraftSaved(route);
}

export function noteRouteChanged(route: SavedRoute): void {
  keepRoutes(keptRoutes().map((kept) => (kept.id === route.id ? route : kept)));
  if (useDraft.getState().saved?.id === route.id) noteDraftSaved(route);
}

export function noteRouteDeleted(id: string): void {
  keepRoutes(keptRoutes().filter((kept) => kept.id !== id));
  if (useDraft.getState().saved?.id === id) useDraft.setState({ saved: null });
}
