import type { SavedRoute } from "@/core/api/routes";
import { createStoredState } from "../storage/storedState";
import { copiesWithin } from "./offlineCopies";

// Android cannot read back a value over 2 MB, and a character can take three bytes.
const MAX_STORED_CHARACTERS = 500_000;

/** Saved routes for offline use, apart from the answer cache so that browsing never pushes them out. */
export const useKeptRoutes = createStoredState("savedRoutes", {
  routes: null as SavedRoute[] | null,
});

export function keepRoutes(routes: SavedRoute[]): void {
  useKeptRoutes.setState({ routes: copiesWithin(routes, MAX_STORED_CHARACTERS) });
}
