import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Cluster } from "@/core/api/map";
import { t } from "@/core/i18n";
import { useNearbySpots } from "@/hooks/spots/use-nearby-spots";
import type { SpotChoice } from "@/lib/map/spotChoice";
import { AddToRouteButton } from "../routes/AddToRouteButton";
import { SpotRow } from "../spots/SpotRow";
import { Button } from "../ui/Button";
import { RetryNotice } from "../ui/RetryNotice";
import { Sheet } from "../ui/Sheet";
import { Spinner } from "../ui/Spinner";

interface ClusterSheetProps {
  cluster: Cluster | null;
  /** The same as the map's. */
  choice?: SpotChoice;
  onClose: () => void;
}

/** Lists the spots of a cluster that no zoom can part. */
export function ClusterSheet({ cluster, ...props }: ClusterSheetProps): ReactNode {
  return cluster && <OpenClusterSheet cluster={cluster} {...props} />;
}

function OpenClusterSheet({
  cluster,
  choice,
  onClose,
}: ClusterSheetProps & { cluster: Cluster }): ReactNode {
  // A new search, as the user walks on, would start again from its first page.
  const [search] = useState({ origin: cluster, ...choice, bbox: cluster.bounds });
  const { spots, total, isLoading, error, retry, loadMore } = useNearbySpots(search);
  // Without an answer, the total is only of what the device holds.
  const count = isLoading || error ? cluster.count : total;
  return (
    <Sheet
      title={t("{count, plural, one {# spot} other {# spots}} here", { count })}
      isOpen
      onClose={onClose}
    >
      <View>
        {spots.map((spot) => (
          <SpotRow key={spot.id} spot={spot} trailing={<AddToRouteButton spot={spot} />} />
        ))}
      </View>
      {error && <RetryNotice error={error} onRetry={retry} />}
      {isLoading ? (
        <Spinner />
      ) : (
        loadMore && <Button label={t("Show more")} tone="tinted" onPress={loadMore} />
      )}
    </Sheet>
  );
}
