import type { ReactNode } from "react";
import { zonesApi } from "@/core/api/zones";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { ListedSpotsMap } from "../map/ListedSpotsMap";
import { SpotRowCard } from "../spots/SpotRowCard";
import { PagedList } from "../ui/PagedList";

const gone = () =>
  ({
    icon: "eye-off-outline",
    title: t("These spots are unavailable"),
    message: t("They have been removed since the alert was sent."),
  }) as const;

const useAlertSpots = (id: string) => useApiPages(zonesApi.listPushSpots, { params: { id } });

export function AlertSpotMap({ pushId }: { pushId: string }): ReactNode {
  return <ListedSpotsMap spots={useAlertSpots(pushId).data ?? []} />;
}

export function AlertSpotList({ pushId }: { pushId: string }): ReactNode {
  return (
    <PagedList
      query={useAlertSpots(pushId)}
      keyOf={(spot) => spot.id}
      renderItem={(spot) => <SpotRowCard spot={spot} />}
      empty={gone()}
    />
  );
}
