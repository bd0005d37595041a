import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { availableSpots, type SavedRoute } from "@/core/api/routes";
import { t } from "@/core/i18n";
import { spotTitle } from "@/core/snacks";
import { briefDescriptionOf } from "@/core/spotDescription";
import { canBeTravelled } from "@/lib/routes/waypoints";
import { useIsWide } from "@/lib/theme/layout";
import { space } from "@/lib/theme/tokens";
import { ForagerName } from "../foragers/ForagerName";
import { PoisonousPill } from "../plants/PoisonousPill";
import { LegFacts } from "../routes/LegFacts";
import { RailRow } from "../routes/RailRow";
import { RouteKind } from "../routes/RouteKind";
import { TravelText } from "../routes/TravelText";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Notice } from "../ui/Notice";
import { Pill } from "../ui/Pill";
import { Row } from "../ui/Row";
import { RouteLineMap } from "./RouteLineMap";
import { SharingPill } from "./SharingPill";
import { StartLine } from "./StartLine";

function Stops({ route: { stops, legs } }: { route: SavedRoute }): ReactNode {
  const navigation = useNavigation();
  const spots = availableSpots(stops);
  const wayBack = legs.at(spots.length - 1);
  return (
    <Card role="list" aria-label={t("Stops")} style={styles.stops}>
      {spots.map((spot, index) => (
        <RailRow
          key={spot.id}
          mark={index + 1}
          markColor={index === 0 ? "night" : "action"}
          picture={spot}
          title={spotTitle(spot)}
          aside={briefDescriptionOf(spot)}
          isFirst={index === 0}
          isLast={index === legs.length}
          hint={t("Opens the spot")}
          onPress={() => navigation.navigate("Spot", { id: spot.id })}
        >
          {index > 0 ? (
            <LegFacts leg={legs[index - 1]} />
          ) : (
            <AppText variant="secondary" color="softInk">
              {t("First stop")}
            </AppText>
          )}
          {spot.isPoisonous && <PoisonousPill />}
        </RailRow>
      ))}
      {wayBack && (
        <RailRow
          mark="repeat"
          markColor="night"
          picture={{ icon: "flag-outline" }}
          title={t("Back to the first stop")}
          isLast
        >
          <LegFacts leg={wayBack} />
        </RailRow>
      )}
    </Card>
  );
}

export function SharedRouteDetail({ route }: { route: SavedRoute }): ReactNode {
  const isWide = useIsWide();
  const { startsAt, sharedBy, legs, durationS, distanceM } = route;
  const stopCount = availableSpots(route.stops).length;
  return (
    <>
      {!isWide && stopCount > 0 && (
        <Card style={styles.map}>
          <RouteLineMap route={route} isStill />
        </Card>
      )}
      <Card>
        {startsAt && <StartLine startsAt={startsAt} variant="panelTitle" />}
        <View>
          <RouteKind {...route} stopCount={stopCount} />
          {durationS !== null && distanceM !== null && (
            <Row wraps>
              <TravelText
                durationS={durationS}
                distanceM={distanceM}
                estimated={legs.some((leg) => leg.estimated)}
              />
              {route.startFromHere && (
                <Pill label={t("From the first stop to the last")} tone="quiet" />
              )}
            </Row>
          )}
        </View>
        <Row>
          {sharedBy ? (
            <ForagerName forager={sharedBy} />
          ) : (
            <SharingPill visibility={route.visibility} />
          )}
        </Row>
      </Card>
      {!canBeTravelled(route) && (
        <Notice
          icon="eye-off-outline"
          text={t("You can see too few of its spots to follow this route.")}
        />
      )}
      {stopCount > 0 && <Stops route={route} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, overflow: "hidden" },
  stops: {
    gap: 0,
    paddingVertical: space.xs,
    paddingLeft: 0,
    paddingRight: space.sm,
    overflow: "hidden",
  },
});
