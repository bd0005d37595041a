import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatAverage } from "@/core/ratings";
import { yieldPhrase } from "@/core/snacks";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { AccessLine } from "./AccessLine";
import { YieldBars } from "./YieldBars";

/** What is known of a spot, in one line. The yield leaves its words' room to the right to pick. */
export function SpotFacts({ spot }: { spot: ShownSpot }): ReactNode {
  const average = formatAverage(spot);
  const isAccessKnown = spot.access !== "unknown";
  const bars = <YieldBars size={spot.yield} />;
  return (
    <Row gap={space.sm}>
      {average !== null && (
        <Row gap={3}>
          <Icon name="star" size={12} color="star" />
          <AppText variant="pill">{average}</AppText>
          <AppText variant="caption" color="softInk">{`(${spot.ratingCount})`}</AppText>
        </Row>
      )}
      {spot.yieldIsKnown &&
        (isAccessKnown ? (
          <View role="img" aria-label={yieldPhrase(spot.yield)}>
            {bars}
          </View>
        ) : (
          <Row gap={4} style={styles.shrinking}>
            {bars}
            <AppText variant="caption" color="softInk" numberOfLines={1} style={styles.shrinking}>
              {yieldPhrase(spot.yield)}
            </AppText>
          </Row>
        ))}
      {isAccessKnown && <AccessLine access={spot.access} />}
    </Row>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
