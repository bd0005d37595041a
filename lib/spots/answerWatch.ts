import type { Query } from "@tanstack/react-query";
import type { AnyInput } from "@/core/api/endpoint";
import { groupsApi, type Group } from "@/core/api/groups";
import { mapApi, type MapAnswer, type NearbyPage } from "@/core/api/map";
import type { Page } from "@/core/api/paging";
import { spotsApi } from "@/core/api/spots";
import { bboxContains, distanceM } from "@/core/geo";
import { activeFilters } from "@/core/spotFilters";
import { toApiError } from "../api/apiError";
import { queryClient } from "../api/queryCache";
import { currentAccountId } from "../session/sessionStore";
import { spotsIn } from "./answerContents";
import { doubtTilesAt } from "./browsedTiles";
import { noteSpots } from "./knownSpots";
import { useShownSpots } from "./shownSpots";
import { forgetGroupSpots, forgetOmitted, forgetSpot, forgetSpotsThat } from "./spotForgetting";
import type { SpotTrace } from "./spotShapes";

/** The server's distances and the app's may differ by a rounding. */
const REACH_SLACK_M = 1;

const lastAsked = new WeakMap<Query, { atMs: number; isForMore: boolean }>();
const answersAskedAtMs = new WeakMap<object, number>();

/** When the call went out that brought this answer or page. */
export function askedAtMsOf(answer: object): number {
  return answersAskedAtMs.get(answer) ?? 0;
}

function pagesOf(answer: object): object[] {
  return "pages" in answer ? (answer.pages as object[]) : [answer];
}

function noteMap(input: AnyInput, [{ clusters, spots }]: MapAnswer[], asOfMs: number): void {
  const { known } = useShownSpots.getState();
  for (const spot of spots) if (!known.has(spot.id)) doubtTilesAt(spot);
  const query = mapApi.getMap.query.parse(input.query);
  if (activeFilters(query).length === 0 && clusters.length === 0)
    forgetOmitted(spots, (spot) => bboxContains(query.bbox, spot), asOfMs);
}

/** A list's first page holds every spot that is nearer than its last. */
function noteNearby(input: AnyInput, [{ items, nextCursor }]: NearbyPage[], asOfMs: number): void {
  const query = mapApi.listNearby.query.parse(input.query);
  if (activeFilters(query).length > 0) return;
  const reachM = nextCursor ? (items.at(-1)?.distanceM ?? 0) - REACH_SLACK_M : Infinity;
  const isCovered = (spot: SpotTrace): boolean =>
    (!query.bbox || bboxContains(query.bbox, spot)) && distanceM(query, spot) < reachM;
  forgetOmitted(items, isCovered, asOfMs);
}

function noteGroups(pages: Page<Group>[], asOfMs: number): void {
  if (pages.at(-1)?.nextCursor) return;
  const groupIds = new Set(pages.flatMap(({ items }) => items.map(({ id }) => id)));
  forgetSpotsThat("gone", ({ groupId }) => Boolean(groupId && !groupIds.has(groupId)), asOfMs);
}

function noteAnswer(query: Query, path: string, input: AnyInput): void {
  // The planner keeps its answer in the draft, and caches null.
  if (!query.state.data) return;
  const { atMs, isForMore } = lastAsked.get(query) ?? { atMs: 0, isForMore: false };
  const pages = pagesOf(query.state.data as object);
  const fresh = isForMore ? pages.slice(-1) : pages;
  for (const page of fresh) answersAskedAtMs.set(page, atMs);
  noteSpots(fresh.flatMap(spotsIn), atMs);

  if (path === groupsApi.listGroups.path) noteGroups(pages as Page<Group>[], atMs);
  if (path === mapApi.getMap.path) noteMap(input, pages as MapAnswer[], atMs);
  if (path === mapApi.listNearby.path && !isForMore) noteNearby(input, pages as NearbyPage[], atMs);
}

/** Keeps the known spots true to each new answer, whichever screen asked for it. Returns a stop. */
export function watchAnswers(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated") return;
    const { action, query } = event;
    const [accountId, path, input] = query.queryKey as [string | null, string, AnyInput];
    if (accountId !== currentAccountId()) return;

    if (action.type === "fetch")
      lastAsked.set(query, { atMs: Date.now(), isForMore: Boolean(action.meta?.fetchMore) });
    if (action.type === "success" && !action.manual) noteAnswer(query, path, input);
    if (action.type === "error" && toApiError(action.error).kind === "not_found") {
      // A read of a spot's comments or a group's members tells as much as one of the thing itself.
      const isUnder = (thing: { path: string }): boolean =>
        path.startsWith(thing.path) && !path.includes(":", thing.path.length);
      if (isUnder(spotsApi.getSpot)) forgetSpot(String(input.params?.id));
      if (isUnder(groupsApi.getGroup)) forgetGroupSpots(String(input.params?.id));
    }
  });
}
