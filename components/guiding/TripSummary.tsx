import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatDuration } from "@/core/format/duration";
import { t } from "@/core/i18n";
import { linesOf, pointsOf } from "@/core/legLines";
import { SECOND_MS } from "@/core/time";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import { arrivalAt, legsGone } from "@/lib/guiding/stretch";
import { stepBack } from "@/lib/guiding/tripSteps";
import { goBack } from "@/lib/navigation";
import type { GuidedTrip } from "@/lib/routes/guidedTrip";
import type { RouteDraft } from "@/lib/routes/routeDraft";
import { numberedStops } from "@/lib/routes/routeMarks";
import { tripStep } from "@/lib/routes/trip";
import { radii, space } from "@/lib/theme/tokens";
import { MapSurface } from "../map/MapSurface";
import { FooterButton } from "../routes/FooterButton";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Basket } from "./Basket";

function Figure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="panelTitle">{value}</AppText>
      <AppText variant="secondary" color="softInk">
        {label}
      </AppText>
    </View>
  );
}

/** The way is the plan's, as far as it was followed: no track is kept. */
export function TripSummary({ draft, trip }: { draft: RouteDraft; trip: GuidedTrip }): ReactNode {
  const formatDistance = useDistanceFormat();
  const { arrivals, startedAtMs, changedAtMs } = trip;
  const legs = legsGone(draft, trip);
  const stops = numberedStops(draft.stops);
  const reached = stops.filter(({ id }) => arrivalAt(trip, id));
  return (
    <Screen
      title={t("Your trip")}
      footer={
        <Row gap={space.sm}>
          <FooterButton
            isNarrow
            label={t("Step back")}
            tone="tinted"
            onPress={tripStep(stepBack)}
          />
          <FooterButton label={t("Done")} onPress={tripStep(goBack)} />
        </Row>
      }
    >
      <Card role="group" aria-label={t("The way you went")}>
        <MapSurface
          isStill
          fit={[...stops, ...legs.flatMap(pointsOf)]}
          lines={legs.flatMap(linesOf)}
          spots={reached}
          style={styles.map}
        />
        <Row wraps>
          <Figure
            value={formatDistance(arrivals.reduce((sum, { wayM }) => sum + wayM, 0))}
            label={t("Distance", {}, "travelled")}
          />
          <Figure
            value={formatDuration((changedAtMs - startedAtMs) / SECOND_MS)}
            label={t("Duration")}
          />
          <Figure
            value={t("{reached} of {count}", { reached: reached.length, count: stops.length })}
            label={t("Stops")}
          />
        </Row>
      </Card>
      <Basket arrivals={arrivals} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: radii.control },
  figure: { flexGrow: 1, alignItems: "center" },
});
