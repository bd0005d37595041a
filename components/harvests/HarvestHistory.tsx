import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { harvestsApi } from "@/core/api/harvests";
import { t } from "@/core/i18n";
import { useQueuedHarvests } from "@/hooks/harvests/use-harvests";
import { useApiPages } from "@/hooks/use-api-query";
import { openHarvestForm } from "@/lib/harvests/calendarStore";
import { queuedThenSynced, type ShownHarvest } from "@/lib/harvests/shownHarvests";
import { PagedList } from "../ui/PagedList";
import { HarvestRow } from "./HarvestRow";

export function HarvestHistory(): ReactNode {
  const synced = useApiPages(harvestsApi.listHarvests, {});
  const queued = useQueuedHarvests();
  const data = queued.length > 0 ? queuedThenSynced(queued, synced.data) : synced.data;
  return (
    <PagedList
      query={{ ...synced, data } as UseInfiniteQueryResult<ShownHarvest[]>}
      isPartial={!synced.data}
      renderItem={(harvest) => <HarvestRow harvest={harvest} />}
      keyOf={({ id }) => id}
      empty={{
        icon: "basket-outline",
        title: t("No harvests yet"),
        message: t("Everything that you log becomes your foraging history."),
        action: { label: t("Log a harvest"), onPress: openHarvestForm },
      }}
    />
  );
}
