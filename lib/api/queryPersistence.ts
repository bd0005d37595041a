import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { z } from "zod";
import { collectionsApi } from "@/core/api/collections";
import { type Endpoint } from "@/core/api/endpoint";
import { groupsApi } from "@/core/api/groups";
import { harvestsApi } from "@/core/api/harvests";
import { profilesApi } from "@/core/api/profiles";
import { deviceStorage } from "../storage/deviceStorage";

const RELEASE = String(Constants.expoConfig?.version);
// Android cannot read back a value over 2 MB, and a character can take three bytes.
const MAX_STORED_CHARACTERS = 600_000;

type StoredAnswer = PersistedClient["clientState"]["queries"][number];

/** The shape of each read of the user's own things, which a kept area promises, by its path. */
const OWN_THINGS = new Map(
  [harvestsApi, collectionsApi, groupsApi, profilesApi]
    .flatMap((api): Endpoint[] => Object.values(api))
    .filter(({ method }) => method === "get")
    .map(({ path, response }) => [path, response]),
);

const shapeOf = ({ queryKey }: StoredAnswer): Endpoint["response"] =>
  OWN_THINGS.get(String(queryKey[1]));

/** Keeps what fits, the user's own things and then the most recent first, without later failures. */
function serialize(client: PersistedClient): string {
  let room = MAX_STORED_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort(
      (a, b) =>
        Number(!shapeOf(a)) - Number(!shapeOf(b)) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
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
  return JSON.stringify({ ...client, release: RELEASE, clientState: { queries, mutations: [] } });
}

function hasTodaysShape(answer: StoredAnswer): boolean {
  const shape = shapeOf(answer);
  return (
    shape?.or(z.object({ pages: z.array(shape) })).safeParse(answer.state.data).success ?? false
  );
}

/** Of what another release stored, only the user's own things are taken over, and only checked. */
function deserialize(text: string): PersistedClient {
  const { release, timestamp, clientState } = JSON.parse(text) as PersistedClient & {
    release?: string;
  };
  const queries = clientState.queries.filter(
    (answer) => release === RELEASE || hasTodaysShape(answer),
  );
  return { timestamp, buster: "", clientState: { queries, mutations: [] } };
}

export const queryPersistence: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister: createAsyncStoragePersister({
    storage: {
      getItem: deviceStorage.get,
      setItem: (key, text) => deviceStorage.write([[key, text]]),
      removeItem: (key) => deviceStorage.write([[key, null]]),
    },
    key: "plumward.answers",
    serialize,
    deserialize,
  }),
  // An area kept last autumn must open in spring.
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && meta?.isKeptOffline !== false,
  },
};
