import { harvestsApi, type HarvestStats } from "@/core/api/harvests";
import { MAX_PAGE_SIZE } from "@/core/api/paging";
import { tallyHarvests } from "@/core/harvestStats";
import { monthOf } from "@/lib/format/calendar";
import { queuedThenSynced, toShownHarvest, type ShownHarvest } from "@/lib/harvests/shownHarvests";
import { useShownSpots } from "@/lib/spots/shownSpots";
import { useIsOutboxLoaded, useQueued } from "../outbox/use-outbox";
import type { DeviceRead } from "../spots/use-spot";
import { useApiPages, useApiQuery } from "../use-api-query";
import { useEveryPage } from "../use-every-page";

/** Newest first. */
export function useQueuedHarvests(): ShownHarvest[] {
  const spots = useShownSpots(({ byId }) => byId);
  return useQueued("harvest")
    .map((queued) => toShownHarvest(queued, spots.get(queued.body.spotId ?? "")))
    .reverse();
}

export interface HarvestMonth {
  /** With what waits in the outbox counted in. */
  stats: DeviceRead<HarvestStats>;
  /** Known for waiting harvests even before the server has answered. */
  snackTypesByDay: HarvestStats["snackTypesByDay"];
  entries: ShownHarvest[];
}

/** The whole month is loaded at once, so that any of its days can be opened offline. */
export function useHarvestMonth(month: string): HarvestMonth {
  const stats = useApiQuery(harvestsApi.getHarvestStats, { query: { month } });
  const list = useApiPages(harvestsApi.listHarvests, { query: { month, limit: MAX_PAGE_SIZE } });
  useEveryPage(list);
  const queued = useQueuedHarvests().filter(({ date }) => monthOf(date) === month);
  const syncedIds = new Set(list.data?.map(({ id }) => id));
  const uncounted = queued.filter(
    ({ id, queueState }) => queueState === "waiting" && !syncedIds.has(id),
  );
  const tally = tallyHarvests(uncounted, stats.data);
  return {
    stats: {
      data: stats.data && list.data && tally,
      error: stats.error ?? list.error,
      isFetching: stats.isFetching || list.isFetching,
      refetch: () => Promise.all([stats.refetch(), list.refetch()]),
    },
    snackTypesByDay: tally.snackTypesByDay,
    entries: queuedThenSynced(queued, list.data),
  };
}

/** One harvest to edit: the queued one, or else the server's latest. */
export function useHarvest(id: string): DeviceRead<ShownHarvest> {
  const queued = useQueuedHarvests().find((harvest) => harvest.id === id);
  const enabled = useIsOutboxLoaded() && !queued;
  const { data, error, isFetching, isPaused, refetch } = useApiQuery(
    harvestsApi.getHarvest,
    { params: { id } },
    { enabled, isKeptOffline: false },
  );
  return {
    data: queued ?? (isFetching || isPaused || error ? undefined : data),
    error,
    isFetching,
    refetch,
  };
}
