import type { Query } from "@tanstack/react-query";
import type { AnyInput } from "@/core/api/endpoint";
import { queryClient } from "../api/queryCache";
import { forgetStopsThat } from "../routes/routeUpkeep";
import { holdsAny, spotsIn, withoutListed, type SpotTrace } from "./answerContents";
import { cachedSpots, keepSpots } from "./spotCache";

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

/** Drops spots from the offline cache, from routes and from every answer that the app has kept. */
export function forgetSpotsThat(areGone: (spot: SpotTrace) => boolean): void {
  forgetStopsThat(areGone);
  const queries = queryClient.getQueryCache().getAll();
  const known = [...cachedSpots(), ...queries.flatMap(({ state }) => spotsIn(state.data))];
  const ids = new Set(known.filter(areGone).map(({ id }) => id));
  if (ids.size === 0) return;
  keepSpots(cachedSpots().filter(({ id }) => !ids.has(id)));
  for (const query of queries) purge(query, ids);
}

export function forgetSpot(id: string): void {
  forgetSpotsThat((spot) => spot.id === id);
}

export function forgetGroupSpots(groupId: string): void {
  forgetSpotsThat((spot) => spot.groupId === groupId);
}
