import type { ReactNode } from "react";
import { View } from "react-native";
import { distanceM, type LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import { useNearbySpots, type NearbySearch } from "@/hooks/spots/use-nearby-spots";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { useIsOffline } from "@/hooks/use-is-offline";
import { clearFilters, countFilters, useMapFilters } from "@/lib/map/mapFilters";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";

interface NearbyEmptyProps {
  choice: NearbySearch;
  onPin: () => void;
  onShow: (position: LatLng) => void;
}

/** An empty state laid on its side to fit the panel. It points to the nearest spot out of view. */
export function NearbyEmpty({ choice, onPin, onShow }: NearbyEmptyProps): ReactNode {
  const styles = useStyles();
  const isFiltered = useMapFilters(countFilters) > 0;
  const isOffline = useIsOffline();
  const formatDistance = useDistanceFormat();
  const nearest = useNearbySpots(choice).spots.at(0);

  const title = (): string => {
    if (isFiltered) return t("No spots match here");
    return isOffline ? t("No saved spots here") : t("No spots here yet");
  };
  const advice = (): string => {
    if (isOffline) return t("Only spots saved on this device show while you are offline.");
    if (nearest)
      return t("The nearest is {distance} from here.", {
        distance: formatDistance(distanceM(choice.origin, nearest)),
      });
    return isFiltered
      ? t("Try fewer filters.")
      : t("Know a tree or a hedge? Be the first to pin it.");
  };

  return (
    <View style={styles.state}>
      <Row gap={12}>
        <View style={styles.circle}>
          <Icon name={isFiltered ? "options-outline" : "leaf-outline"} size={28} color="action" />
        </View>
        <View style={styles.words}>
          <AppText variant="panelTitle">{title()}</AppText>
          <AppText color="softInk">{advice()}</AppText>
        </View>
      </Row>
      <Row gap={space.sm} wraps>
        {isFiltered ? (
          <Button
            label={t("Clear filters")}
            isCompact
            onPress={clearFilters}
            style={styles.button}
          />
        ) : (
          !isOffline && (
            <Button label={t("Pin the first")} isCompact onPress={onPin} style={styles.button} />
          )
        )}
        {nearest && (
          <Button
            label={t("Show nearest")}
            tone="tinted"
            isCompact
            onPress={() => onShow(nearest)}
            style={styles.button}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  state: { gap: space.md, paddingVertical: space.sm },
  circle: { padding: 18, borderRadius: radii.pill, backgroundColor: colors.actionTint },
  words: { flex: 1 },
  button: { flexGrow: 1 },
}));
