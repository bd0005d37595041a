import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { availableSpots } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { spotTitle } from "@/core/snacks";
import { endTripEarly, stepBack } from "@/lib/guiding/tripSteps";
import { useDraft } from "@/lib/routes/draftStore";
import { hasProgress } from "@/lib/routes/guidedTrip";
import { tripStep } from "@/lib/routes/trip";
import type { Waypoint } from "@/lib/routes/waypoints";
import { useIsWide } from "@/lib/theme/layout";
import { space } from "@/lib/theme/tokens";
import { PoisonNotice } from "../plants/PoisonNotice";
import { GlyphTile } from "../spots/GlyphTile";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Footer } from "../ui/Footer";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";

interface GoalPanelProps {
  goal: Waypoint;
  children: ReactNode;
  /** Beside the step back. */
  actions: ReactNode;
  /** On a row of its own, lowest of all. */
  mainAction?: ReactNode;
}

export function GoalPanel({ goal, children, actions, mainAction }: GoalPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const count = useDraft(({ stops }) => availableSpots(stops).length);
  const canStepBack = useDraft(({ guided }) => hasProgress(guided));
  const { stop } = goal;
  return (
    <>
      <ScrollView style={!useIsWide() && styles.underMap} contentContainerStyle={styles.content}>
        <Row gap={12}>
          {stop && <GlyphTile {...stop.spot} size={46} />}
          <View style={styles.title}>
            {stop && (
              <AppText variant="secondary" color="softInk">
                {t("Stop {number} of {count}", { number: stop.number, count })}
              </AppText>
            )}
            <AppText role="heading" variant="panelTitle" numberOfLines={2}>
              {stop ? spotTitle(stop.spot) : t("Back to the start")}
            </AppText>
          </View>
          <Button label={t("End")} tone="danger" isCompact onPress={tripStep(endTripEarly)} />
        </Row>
        {stop && <PoisonNotice spot={stop.spot} />}
        {children}
      </ScrollView>
      <Footer bottomInset={insets.bottom}>
        <Row gap={space.sm} style={styles.actions}>
          <IconButton
            icon="arrow-undo"
            look="tinted"
            label={t("Step back")}
            disabled={!canStepBack}
            onPress={tripStep(stepBack)}
            style={styles.stepBack}
          />
          {actions}
        </Row>
        {mainAction}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  underMap: { flexGrow: 0, maxHeight: "40%" },
  content: { gap: 8, paddingHorizontal: space.md, paddingVertical: 12 },
  title: { flex: 1 },
  actions: { alignItems: "stretch" },
  stepBack: { width: 52 },
});
