import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spotTitle } from "@/core/snacks";
import { briefDescriptionOf } from "@/core/spotDescription";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { GONE_OPACITY } from "@/lib/map/markers";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { AppText } from "../ui/AppText";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";
import { SightingLine } from "../visits/SightingLine";
import { GlyphTile } from "./GlyphTile";
import { SpotFacts } from "./SpotFacts";
import { SpotPills } from "./SpotPills";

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
  const description = briefDescriptionOf(spot);
  return (
    <Row gap={0}>
      <Touchable
        onPress={onPress ?? (() => navigation.navigate("Spot", { id: spot.id }))}
        style={styles.row}
      >
        <View style={spot.lastVisit?.state === "gone" && styles.gone}>
          <GlyphTile {...spot} size={48} />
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
          {spot.lastVisit ? (
            <SightingLine sighting={spot.lastVisit} isMuted={spot.isPoisonous} note={description} />
          ) : (
            <AppText variant="secondary" color="softInk" numberOfLines={1}>
              {description}
            </AppText>
          )}
          <SpotFacts spot={spot} />
        </View>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 8,
  },
  fill: { flex: 1 },
  gone: { opacity: GONE_OPACITY },
  title: { maxWidth: "100%" },
});
