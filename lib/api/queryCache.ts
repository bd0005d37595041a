import {
  focusManager,
  onlineManager,
  QueryCache,
  QueryClient,
  type Query,
} from "@tanstack/react-query";
import { AppState } from "react-native";
import { accountApi } from "@/core/api/account";
import type { Endpoint, InputOf } from "@/core/api/endpoint";
import { DAY_MS, SECOND_MS } from "@/core/time";
import { currentAccountId, onAccountChange, updateSessionUser } from "../session/sessionStore";
import type { ApiError } from "./apiError";
import { callApi } from "./client";
import { useConnection } from "./connection";
import { spreadNotFound, subjectOf, unlist } from "./goneThings";
import { pathsStaleAfter, type WriteEndpoint } from "./staleReads";

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: ApiError;
    queryMeta: { isKeptOffline: boolean };
  }
}

export const FRESH_FOR_MS = 20 * SECOND_MS;
export const CACHE_LIFE_MS = 21 * DAY_MS;

const answers: QueryCache = new QueryCache({
  onError(error, query) {
    const id = subjectOf(query);
    if (id && error.kind === "not_found") spreadNotFound(answersOf(query.queryKey[0]), id, error);
    // The row that a page was to follow has been deleted, so the list is read from its start.
    if (query.state.fetchMeta?.fetchMore && error.details.fields?.cursor)
      void queryClient.refetchQueries({ queryKey: query.queryKey, exact: true });
  },
});

function answersOf(accountId: unknown): Query[] {
  return answers.findAll({ queryKey: [accountId] });
}

export const queryClient = new QueryClient({
  queryCache: answers,
  defaultOptions: {
    queries: { staleTime: FRESH_FOR_MS, gcTime: CACHE_LIFE_MS, retry: false },
    // The outbox is the only queue: any other write fails at once when offline.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

/** Starts with the account, so that no answer is ever shown to another. Without `input` it matches all. */
export function queryKeyOf<E extends Endpoint>(
  accountId: string | null,
  endpoint: E,
  input?: InputOf<E>,
): unknown[] {
  return input ? [accountId, endpoint.path, input] : [accountId, endpoint.path];
}

export async function refreshUser(): Promise<void> {
  // On a failure the last known user stays, and the next write or return to the app asks again.
  if (currentAccountId()) await callApi(accountApi.getMe).then(updateSessionUser, () => {});
}

function isOn(paths: Set<string>): (query: Query) => boolean {
  return ({ queryKey }) => paths.has(String(queryKey[1]));
}

/** Reads again what these writes can change: now on the screen in view, elsewhere when next shown. */
export async function refreshAfter(...writes: WriteEndpoint[]): Promise<void> {
  const paths = pathsStaleAfter(writes);
  const isStale = isOn(paths);
  // Invalidating lets a first read run on, though its answer may be from before the write.
  await queryClient.cancelQueries({
    predicate: (query) => isStale(query) && query.state.dataUpdatedAt === 0,
  });
  await Promise.all([
    queryClient.invalidateQueries({ predicate: isStale }),
    paths.has(accountApi.getMe.path) && refreshUser(),
  ]);
}

/** Drops a deleted thing from the cached reads at once, in case they cannot be made again. */
export function forgetDeleted(id: string, deletion: WriteEndpoint): void {
  for (const query of answers.getAll().filter(isOn(pathsStaleAfter([deletion])))) {
    if (subjectOf(query) === id) query.setState({ data: undefined });
    else unlist(query, id);
  }
}

/** Resolves when a read ends with no other under way, or else after `limitMs`. */
export function nextPauseInReads(limitMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(end, limitMs);
    const unsubscribe = answers.subscribe((event) => {
      const hasEnded = event.type === "updated" && ["success", "error"].includes(event.action.type);
      if (hasEnded && queryClient.isFetching() === 0) end();
    });
    function end(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

onAccountChange((accountId) => {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== accountId });
});

onlineManager.setEventListener((setOnline) => {
  setOnline(!useConnection.getState().isOffline);
  return useConnection.subscribe(({ isOffline }) => setOnline(!isOffline));
});

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (state) =>
    setFocused(state === "active"),
  );
  return () => subscription.remove();
});
