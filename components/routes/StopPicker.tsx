import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { mapApi } from "@/core/api/map";
import type { LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import { useApiPages } from "@/hooks/use-api-query";
import { space } from "@/lib/theme/tokens";
import { SpotRow } from "../spots/SpotRow";
import { AppText } from "../ui/AppText";
import { PagedList } from "../ui/PagedList";
import { Row } from "../ui/Row";
import { AddToRouteButton } from "./AddToRouteButton";

interface StopPickerProps {
  centre: LatLng;
  resizeButton: ReactNode;
}

/** The spots around the middle of the planner's map, each a tap away from the route. */
export function StopPicker({ centre, resizeButton }: StopPickerProps): ReactNode {
  const query = useApiPages(
    mapApi.listNearby,
    { query: centre },
    { keepsPrevious: true, isKeptOffline: false },
  );
  return (
    <>
      <Row style={styles.header}>
        <View style={styles.title}>
          <AppText role="heading" variant="panelTitle">
            {t("Add stops")}
          </AppText>
          <AppText variant="secondary" color="softInk">
            {t("Tap a marker, or pick near the map centre")}
          </AppText>
        </View>
        {resizeButton}
      </Row>
      <PagedList
        query={query}
        keyOf={(spot) => spot.id}
        renderItem={(spot) => (
          <SpotRow
            spot={spot}
            distanceM={spot.distanceM}
            trailing={<AddToRouteButton spot={spot} />}
          />
        )}
        empty={{
          icon: "leaf-outline",
          title: t("No spots yet"),
          message: t("Drop a marker on the Map tab, and it can be a stop."),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.md, paddingRight: space.xs, paddingVertical: space.xs },
  title: { flex: 1 },
});
