import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { deviceStorage } from "../storage/deviceStorage";
import { CACHE_LIFE_MS } from "./queryCache";

// Android cannot read back a value over 2 MB, and a character can take three bytes.
const MAX_STORED_CHARACTERS = 600_000;

/** Keeps the most recent answers that fit, without the failures that followed them. */
function serializeRecent(client: PersistedClient): string {
  let room = MAX_STORED_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: "success",
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export const queryPersistence: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister: createAsyncStoragePersister({
    storage: {
      getItem: deviceStorage.get,
      setItem: (key, text) => deviceStorage.write([[key, text]]),
      removeItem: (key) => deviceStorage.write([[key, null]]),
    },
    key: "plumward.answers",
    serialize: serializeRecent,
  }),
  maxAge: CACHE_LIFE_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && meta?.isKeptOffline !== false,
  },
};
