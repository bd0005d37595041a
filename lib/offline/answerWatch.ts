import type { AnyInput } from "@/core/api/endpoint";
import { groupsApi, type Group } from "@/core/api/groups";
import { mapApi, type MapAnswer, type NearbyPage } from "@/core/api/map";
import type { Page } from "@/core/api/paging";
import { spotsApi, type Spot } from "@/core/api/spots";
import { bboxContains } from "@/core/geo";
import { activeFilters } from "@/core/spotFilters";
import { toApiError } from "../api/apiError";
import { queryClient } from "../api/queryCache";
import { isQueued } from "../outbox/outboxState";
import { currentAccountId } from "../session/sessionStore";
import { addToCache, cachedSpots, keepSpots } from "./spotCache";
import { forgetGroupSpots, forgetSpot, forgetSpotsThat } from "./spotForgetting";

function noteMap({ query }: AnyInput, { clusters, spots }: MapAnswer): void {
  const { bbox, ...filters } = mapApi.getMap.query.parse(query);
  if (activeFilters(filters).length > 0 || clusters.length > 0) return;
  const shownIds = new Set(spots.map(({ id }) => id));
  forgetSpotsThat(
    (spot) => bboxContains(bbox, spot) && !shownIds.has(spot.id) && !isQueued(spot.id),
  );
}

function noteGroups(answer: Page<Group> | { pages: Page<Group>[] }): void {
  const pages = "pages" in answer ? answer.pages : [answer];
  if (pages.at(-1)?.nextCursor) return;
  const groupIds = new Set(pages.flatMap(({ items }) => items.map(({ id }) => id)));
  forgetSpotsThat(({ groupId }) => Boolean(groupId && !groupIds.has(groupId)));
}

/** On a weak signal the list's short pages can arrive where the long read that fills the cache does not. */
function noteNearby({ pages = [] }: { pages?: NearbyPage[] }): void {
  const cachedIds = new Set(cachedSpots().map(({ id }) => id));
  const missing = pages[0]?.items.filter(({ id }) => !cachedIds.has(id)) ?? [];
  if (missing.length > 0) addToCache(missing.map(({ distanceM, ...spot }) => spot));
}

function noteSpot(spot: Spot): void {
  const spots = cachedSpots();
  const cached = spots.find(({ id }) => id === spot.id);
  if (!cached || JSON.stringify(cached) === JSON.stringify(spot)) return;
  keepSpots(spots.map((other) => (other === cached ? spot : other)));
}

/** Keeps what is cached true to each new answer, whichever screen asked for it. Returns a stop. */
export function watchAnswers(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated") return;
    const { action, query } = event;
    const [accountId, path, input] = query.queryKey as [string | null, string, AnyInput];
    if (accountId !== currentAccountId()) return;

    if (action.type === "success" && !action.manual) {
      if (path === mapApi.getMap.path) noteMap(input, action.data);
      if (path === mapApi.listNearby.path) noteNearby(action.data);
      if (path === groupsApi.listGroups.path) noteGroups(action.data);
      if (path === spotsApi.getSpot.path) noteSpot(action.data);
    }
    if (action.type === "error" && toApiError(action.error).kind === "not_found") {
      if (path === spotsApi.getSpot.path) forgetSpot(String(input.params?.id));
      if (path === groupsApi.getGroup.path) forgetGroupSpots(String(input.params?.id));
    }
  });
}
