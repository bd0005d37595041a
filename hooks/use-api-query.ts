import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { Endpoint, InputOf, ResponseOf } from "@/core/api/endpoint";
import type { Page } from "@/core/api/paging";
import { MINUTE_MS } from "@/core/time";
import { answerQuery, pagesQuery } from "@/lib/api/apiQueries";
import { CACHE_LIFE_MS, FRESH_FOR_MS } from "@/lib/api/queryCache";
import { useIsInView } from "./use-is-in-view";
import { useAccountId, useIsForager } from "./use-user";

/** Long enough to read a spot and come back to a list with all its pages. */
const OUT_OF_VIEW_MS = 10 * MINUTE_MS;

export interface ReadOptions {
  enabled?: boolean;
  /** Shows the answer for the previous input while the next one loads. */
  keepsPrevious?: boolean;
  /** False for answers that are of no use later, such as search results. */
  isKeptOffline?: boolean;
  /** How long an answer is used without asking again, unless a write makes it stale. */
  freshForMs?: number;
  /** For as long as the screen is in view. */
  refetchEveryMs?: number;
}

interface SharedOptions {
  enabled: boolean;
  subscribed: boolean;
  staleTime: number;
  refetchInterval: number | undefined;
  gcTime: number;
  meta: { isKeptOffline: boolean };
  placeholderData: <Data>(
    previous: Data | undefined,
    query?: { queryKey: QueryKey },
  ) => Data | undefined;
}

function useSharedOptions(
  endpoint: Endpoint,
  {
    enabled = true,
    keepsPrevious = false,
    isKeptOffline = true,
    freshForMs = FRESH_FOR_MS,
    refetchEveryMs,
  }: ReadOptions,
): SharedOptions {
  const accountId = useAccountId();
  const mayRead = useIsForager() || endpoint.access === "guest";
  return {
    enabled: enabled && mayRead,
    // A screen that is out of view loads nothing, and catches up once it has been drawn again.
    subscribed: useIsInView(),
    staleTime: freshForMs,
    refetchInterval: refetchEveryMs,
    gcTime: isKeptOffline ? CACHE_LIFE_MS : OUT_OF_VIEW_MS,
    meta: { isKeptOffline },
    placeholderData: (previous, query) =>
      keepsPrevious && query?.queryKey[0] === accountId ? previous : undefined,
  };
}

/** Reads an endpoint, cached per account and kept for offline use. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options: ReadOptions = {},
): UseQueryResult<ResponseOf<E>> {
  return useQuery({
    ...useSharedOptions(endpoint, options),
    ...answerQuery(useAccountId(), endpoint, input),
  });
}

export type ItemOf<E extends Endpoint> = ResponseOf<E> extends Page<infer Item> ? Item : never;

function joinPages<Item>({ pages }: InfiniteData<unknown>): Item[] {
  return pages.flatMap((page) => (page as Page<Item>).items);
}

/** Like `useApiQuery` for a paged list. `data` is what `select` makes of the pages loaded so far. */
export function useApiPagesAs<E extends Endpoint, Data>(
  select: (loaded: InfiniteData<ResponseOf<E>>) => Data,
  endpoint: E,
  input: InputOf<E>,
  options: ReadOptions = {},
): UseInfiniteQueryResult<Data> {
  return useInfiniteQuery({
    ...useSharedOptions(endpoint, options),
    ...pagesQuery(useAccountId(), endpoint, input),
    select,
  });
}

/** A paged list whose `data` holds the items of every page loaded so far. */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options: ReadOptions = {},
): UseInfiniteQueryResult<ItemOf<E>[]> {
  return useApiPagesAs(joinPages<ItemOf<E>>, endpoint, input, options);
}
