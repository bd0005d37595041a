import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { t } from "@/core/i18n";
import { descriptionOf } from "@/core/spotDescription";
import type { LegScene } from "@/hooks/routes/use-planner-scene";
import { showLeg, showWholeRoute } from "@/lib/routes/plannerView";
import { waypointName } from "@/lib/routes/waypoints";
import { space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Notice } from "../ui/Notice";
import { Row } from "../ui/Row";
import { LegFacts } from "./LegFacts";
import { warningsOf } from "./legWarnings";
import { StepRow } from "./StepRow";

/** The written directions of one leg, ending in what its author said about finding the spot. */
export function LegDirections({ waypoint, leg, stepIndex, previous, next }: LegScene): ReactNode {
  const navigation = useNavigation();
  const spot = waypoint.stop?.spot;
  return (
    <>
      <Row gap={0} style={styles.header}>
        <IconButton icon="arrow-back" label={t("Back to the stops")} onPress={showWholeRoute} />
        <View style={styles.title}>
          <AppText role="heading" variant="panelTitle" numberOfLines={1}>
            {t("To {stop}", { stop: waypointName(waypoint) })}
          </AppText>
          <Row wraps>
            <LegFacts leg={leg} isBrief />
          </Row>
        </View>
        <IconButton
          icon="chevron-back"
          label={t("Previous leg")}
          color="action"
          disabled={!previous}
          onPress={() => previous && showLeg(previous.key)}
        />
        <IconButton
          icon="chevron-forward"
          label={t("Next leg")}
          color="action"
          disabled={!next}
          onPress={() => next && showLeg(next.key)}
        />
      </Row>
      <FlatList
        key={waypoint.key}
        data={leg.steps}
        renderItem={({ item, index }) => (
          <StepRow
            step={item}
            isShown={index === stepIndex}
            onPress={() => showLeg(waypoint.key, index === stepIndex ? undefined : index)}
          />
        )}
        ListHeaderComponent={
          <>
            {warningsOf(leg).map(({ icon, tone, advice }) => (
              <Notice key={advice} icon={icon} tone={tone} text={advice} style={styles.inset} />
            ))}
          </>
        }
        ListEmptyComponent={
          <Notice
            tone="quiet"
            icon="cloud-offline-outline"
            text={t("The written directions need a connection.")}
            style={styles.inset}
          />
        }
        ListFooterComponent={
          spot && (
            <View style={styles.inset}>
              <AppText color="softInk">{descriptionOf(spot)}</AppText>
              <Button
                label={t("Open spot")}
                tone="tinted"
                isCompact
                onPress={() => navigation.navigate("Spot", { id: spot.id })}
              />
            </View>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.xs },
  title: { flex: 1, marginLeft: 14 },
  inset: { gap: space.sm, marginHorizontal: space.md, marginBottom: space.sm },
});
