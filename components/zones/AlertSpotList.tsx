import type { ReactNode } from "react";
import { zonesApi } from "@/core/api/zones";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { SpotRowCard } from "../spots/SpotRowCard";
import { PagedList } from "../ui/PagedList";

const gone = () =>
  ({
    icon: "eye-off-outline",
    title: t("These spots are unavailable"),
    message: t("They have been removed since the alert was sent."),
  }) as const;

export function AlertSpotList({ pushId }: { pushId: string }): ReactNode {
  return (
    <PagedList
      query={useApiPages(zonesApi.listPushSpots, { params: { id: pushId } })}
      keyOf={(spot) => spot.id}
      renderItem={(spot) => <SpotRowCard spot={spot} />}
      empty={gone()}
    />
  );
}
