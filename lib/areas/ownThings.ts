import dayjs from "dayjs";
import { collectionsApi } from "@/core/api/collections";
import type { Endpoint, InputOf } from "@/core/api/endpoint";
import { groupsApi } from "@/core/api/groups";
import { harvestsApi } from "@/core/api/harvests";
import { MAX_PAGE_SIZE } from "@/core/api/paging";
import { profilesApi } from "@/core/api/profiles";
import { ApiError } from "../api/apiError";
import { answerQuery, pagesQuery } from "../api/apiQueries";
import { queryClient } from "../api/queryCache";
import { useSession } from "../session/sessionStore";

async function fetchOwnThings(staleTime: number): Promise<void> {
  const { user } = useSession.getState();
  if (!user?.handle) return;
  const keep = <E extends Endpoint>(endpoint: E, input: InputOf<E>) =>
    queryClient.fetchQuery({ ...answerQuery(user.id, endpoint, input), staleTime });
  const keepList = <E extends Endpoint>(endpoint: E, input: InputOf<E>) =>
    queryClient.fetchInfiniteQuery({ ...pagesQuery(user.id, endpoint, input), staleTime });
  const month = dayjs().format("YYYY-MM");

  const [collections] = await Promise.all([
    keepList(collectionsApi.listCollections, {}),
    keep(profilesApi.getProfile, { params: { id: user.id } }),
    keepList(profilesApi.listProfileSpots, { params: { id: user.id } }),
    keepList(groupsApi.listGroups, {}),
    keep(harvestsApi.getHarvestStats, { query: { month } }),
    keepList(harvestsApi.listHarvests, { query: { month, limit: MAX_PAGE_SIZE } }),
    keepList(harvestsApi.listHarvests, {}),
  ]);
  // One may have been deleted on another device since the list was read.
  await Promise.allSettled(
    collections.pages[0].items.flatMap(({ id }) => [
      keep(collectionsApi.getCollection, { params: { id } }),
      keepList(collectionsApi.listCollectionSpots, { params: { id } }),
    ]),
  );
}

/**
 * Puts in the cache of answers what the user's own screens first show, so that these open offline
 * without having been visited. Saved routes keep themselves.
 */
export async function keepOwnThings(freshForMs: number): Promise<void> {
  await fetchOwnThings(freshForMs).catch((error) => {
    // A suspended account is refused them, and may still keep the map.
    if (error instanceof ApiError && error.isRetryable) throw error;
  });
}
