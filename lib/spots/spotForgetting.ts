import type { Query } from "@tanstack/react-query";
import type { AnyInput } from "@/core/api/endpoint";
import { groupsApi } from "@/core/api/groups";
import { spotsApi } from "@/core/api/spots";
import { toApiError } from "../api/apiError";
import { callApi } from "../api/client";
import { queryClient } from "../api/queryCache";
import { holdsAny, spotsIn, withoutListed } from "./answerContents";
import { noteSpots, spotStore } from "./knownSpots";
import { useShownSpots } from "./shownSpots";
import { tellSpotNews, type Loss } from "./spotNews";
import type { SpotTrace } from "./spotShapes";

function purge(query: Query, ids: Set<string>): void {
  const { data, error } = query.state;
  const input = query.queryKey[2] as AnyInput | undefined;
  const isAboutOne = ids.has(String(input?.params?.id));
  if (data === undefined || !(isAboutOne || holdsAny(data, ids))) return;

  const rest = withoutListed(data, ids);
  if (!isAboutOne && !holdsAny(rest, ids)) query.setState({ data: rest, isInvalidated: true });
  else if (error) query.setState({ data: undefined });
  else void queryClient.resetQueries({ queryKey: query.queryKey, exact: true });
}

/** Drops spots from the device and from every answer that the app has kept, unless heard of since. */
export function forgetSpotsThat(
  kind: Loss,
  matches: (spot: SpotTrace) => boolean,
  asOfMs: number = Date.now(),
): void {
  const isAbout = (spot: SpotTrace): boolean =>
    matches(spot) && !spotStore().hasNewerWord(spot.id, asOfMs);
  tellSpotNews({ kind, isAbout });
  const { known } = useShownSpots.getState();
  const queries = queryClient.getQueryCache().getAll();
  // An old answer may still have a known spot where it was before it moved.
  const unknown = queries
    .flatMap(({ state }) => spotsIn(state.data))
    .filter(({ id }) => !known.has(id));
  const ids = new Set([...known.values(), ...unknown].filter(isAbout).map(({ id }) => id));
  if (ids.size === 0) return;
  spotStore().drop(ids, asOfMs);
  for (const query of queries) purge(query, ids);
}

/** For an answer that lists every spot of the place that it covers. */
export function forgetOmitted(
  listed: SpotTrace[],
  isCovered: (spot: SpotTrace) => boolean,
  asOfMs: number,
): void {
  const ids = new Set(listed.map(({ id }) => id));
  const { byId } = useShownSpots.getState();
  forgetSpotsThat(
    "missing",
    (spot) => !ids.has(spot.id) && isCovered(spot) && !byId.get(spot.id)?.isWaiting,
    asOfMs,
  );
}

export function forgetSpot(id: string): void {
  forgetSpotsThat("gone", (spot) => spot.id === id);
}

export function forgetGroupSpots(groupId: string): void {
  forgetSpotsThat("gone", (spot) => spot.groupId === groupId);
}

function isNotFound(read: Promise<unknown>): Promise<boolean> {
  return read.then(
    () => false,
    (error) => toApiError(error).kind === "not_found",
  );
}

export async function recheckSpot(id: string): Promise<void> {
  const [store, askedAtMs] = [spotStore(), Date.now()];
  const reading = callApi(spotsApi.getSpot, { params: { id } }).then(
    (spot) => store === spotStore() && noteSpots([spot], askedAtMs),
  );
  if (await isNotFound(reading)) forgetSpot(id);
}

export async function recheckGroup(id: string): Promise<void> {
  if (await isNotFound(callApi(groupsApi.getGroup, { params: { id } }))) forgetGroupSpots(id);
}
