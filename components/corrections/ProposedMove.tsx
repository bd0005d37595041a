import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Correction } from "@/core/api/corrections";
import { distanceM } from "@/core/geo";
import { t } from "@/core/i18n";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { radii } from "@/lib/theme/tokens";
import { MapSurface } from "../map/MapSurface";
import { AppText } from "../ui/AppText";
import { Notice } from "../ui/Notice";
import { Sheet } from "../ui/Sheet";

/** The map is drawn only on request, since a browser allows few at once. */
export function ProposedMove({
  correction: { spot, changes },
}: {
  correction: Correction;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const formatDistance = useDistanceFormat();
  const { lat, lng } = changes;
  if (lat === undefined || lng === undefined) return null;
  const points = [spot, { lat, lng }];
  const title = t("It moves {distance}", {
    distance: formatDistance(distanceM(spot, { lat, lng })),
  });
  return (
    <>
      <Notice
        tone="quiet"
        icon="move"
        text={title}
        action={{ label: t("Show both places"), onPress: () => setIsOpen(true) }}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <MapSurface
          isStill
          fit={points}
          spots={[spot]}
          pin={{ lat, lng }}
          lines={[{ points, isDashed: true }]}
          padding={{ top: 40 }}
          style={styles.map}
        />
        <AppText variant="secondary" color="softInk">
          {t("The pin marks the proposed place.")}
        </AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 320, borderRadius: radii.card } });
