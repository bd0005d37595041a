import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { formatAverage } from "@/core/ratings";
import { spotTitle, yieldPhrase } from "@/core/snacks";
import { listedNameOf } from "@/core/spotDescription";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { GONE_OPACITY } from "@/lib/map/markers";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";
import { SightingLine } from "../visits/SightingLine";
import { AccessLine } from "./AccessLine";
import { GlyphTile } from "./GlyphTile";
import { SpotPills } from "./SpotPills";
import { YieldBars } from "./YieldBars";

interface SpotRowProps {
  spot: ShownSpot;
  distanceM?: number;
  /** In place of opening the spot. */
  onPress?: () => void;
  /** A control of its own at the row's end. */
  trailing?: ReactNode;
}

/** The row that every list of spots uses. It has no side padding or background. */
export function SpotRow({ spot, distanceM, onPress, trailing }: SpotRowProps): ReactNode {
  const navigation = useNavigation();
  const formatDistance = useDistanceFormat();
  const average = formatAverage(spot);
  return (
    <Row gap={0}>
      <Touchable
        onPress={onPress ?? (() => navigation.navigate("Spot", { id: spot.id }))}
        style={styles.row}
      >
        <View style={spot.lastVisit?.state === "gone" && styles.gone}>
          <GlyphTile {...spot} />
        </View>
        <View style={styles.fill}>
          <Row>
            <Row wraps style={styles.fill}>
              <AppText variant="label" numberOfLines={1} style={styles.title}>
                {spotTitle(spot)}
              </AppText>
              <SpotPills spot={spot} />
            </Row>
            {distanceM !== undefined && (
              <AppText variant="strong">{formatDistance(distanceM)}</AppText>
            )}
          </Row>
          {spot.lastVisit && <SightingLine sighting={spot.lastVisit} isMuted={spot.isPoisonous} />}
          <AppText variant="secondary" color="softInk" numberOfLines={1}>
            {listedNameOf(spot) ?? spot.description}
          </AppText>
          <Row gap={12} wraps>
            <Row gap={3}>
              {average !== null && <Icon name="star" size={12} color="star" />}
              {average !== null && <AppText variant="pill">{average}</AppText>}
              <AppText variant="caption" color="softInk">
                {average === null ? t("No ratings") : `(${spot.ratingCount})`}
              </AppText>
            </Row>
            {spot.yieldIsKnown && (
              <Row gap={4}>
                <YieldBars size={spot.yield} />
                <AppText variant="caption" color="softInk">
                  {yieldPhrase(spot.yield)}
                </AppText>
              </Row>
            )}
            {spot.access !== "unknown" && <AccessLine access={spot.access} />}
          </Row>
        </View>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 76,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 8,
  },
  fill: { flex: 1 },
  gone: { opacity: GONE_OPACITY },
  title: { maxWidth: "100%" },
});
