import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { availableSpots, type SavedRoute } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { openSavedRoute } from "@/lib/routes/routeOpening";
import { space } from "@/lib/theme/tokens";
import { SharingPill } from "../sharedRoutes/SharingPill";
import { StartLine } from "../sharedRoutes/StartLine";
import { GlyphMosaic } from "../spots/GlyphMosaic";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";
import { Touchable } from "../ui/Touchable";
import { RouteKind } from "./RouteKind";
import { SavedRouteMenu } from "./SavedRouteMenu";
import { TravelText } from "./TravelText";

export function SavedRouteRow({ route }: { route: SavedRoute }): ReactNode {
  const { name, mode, roundTrip, stops, legs, durationS, distanceM } = route;
  const spots = availableSpots(stops);
  const unavailableCount = stops.length - spots.length;
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openSavedRoute(route)} style={styles.route}>
        <GlyphMosaic snackTypes={spots.map((spot) => spot.snackType)} emptyIcon="eye-off-outline" />
        <View style={styles.fill}>
          <AppText variant="label" numberOfLines={2}>
            {name}
          </AppText>
          {route.startsAt && <StartLine startsAt={route.startsAt} />}
          <RouteKind mode={mode} stopCount={stops.length} roundTrip={roundTrip} />
          <Row wraps>
            {durationS !== null && distanceM !== null && (
              <TravelText
                durationS={durationS}
                distanceM={distanceM}
                estimated={legs.some((leg) => leg.estimated)}
              />
            )}
            {route.visibility !== "private" && <SharingPill visibility={route.visibility} />}
            {spots.some((spot) => spot.isPoisonous) && (
              <Pill label={t("Has a poisonous stop")} tone="error" icon="skull" />
            )}
            {unavailableCount > 0 && (
              <Pill
                label={t("{unavailableCount} unavailable", { unavailableCount })}
                tone="quiet"
              />
            )}
          </Row>
        </View>
      </Touchable>
      <SavedRouteMenu route={route} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: space.sm, paddingRight: 2 },
  route: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12 },
  fill: { flex: 1 },
});
