import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import type { MapSpots } from "@/hooks/map/use-map-spots";
import { useNearbySpots, type NearbySearch } from "@/hooks/spots/use-nearby-spots";
import { useDistanceFormat } from "@/hooks/use-distance-format";
import type { MapView } from "@/lib/map/camera";
import { reachOf, type Reach } from "@/lib/map/mapArea";
import { useIsWide } from "@/lib/theme/layout";
import { space, TOUCH_SIZE } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { BottomPanel, PANEL_HANDLE_HEIGHT, type BottomPanelProps } from "../ui/BottomPanel";
import { Icon } from "../ui/Icon";
import { RetryNotice } from "../ui/RetryNotice";
import { Row } from "../ui/Row";
import { Spinner } from "../ui/Spinner";
import { Touchable } from "../ui/Touchable";
import { NearbyEmpty } from "./NearbyEmpty";
import { NearbyList } from "./NearbyList";

const THREE_ROWS_HEIGHT = PANEL_HANDLE_HEIGHT + TOUCH_SIZE + 3 * 77;

export function nearbyPanelHeights(windowHeight: number): number[] {
  return [96, Math.min(THREE_ROWS_HEIGHT, 0.38 * windowHeight), 0.58 * windowHeight].map(
    Math.round,
  );
}

interface NearbyPanelProps extends Omit<BottomPanelProps, "children"> {
  view: MapView | null;
  choice: NearbySearch;
  fix: LatLng | null;
  /** The panel also tells how the markers' loading goes. */
  marks: MapSpots;
  onPin: () => void;
  onShow: (position: LatLng) => void;
}

function reachText({ isFromUser, radiusM }: Reach, format: (metres: number) => string): string {
  if (radiusM === undefined)
    return isFromUser ? t("Distances from you") : t("Distances from the map centre");
  const distance = format(radiusM);
  return isFromUser
    ? t("Within {distance} of you", { distance })
    : t("Within {distance} of the map centre", { distance });
}

/** Lists the spots in and around the view or, under a distance filter, all those within that distance. */
export function NearbyPanel({
  view,
  choice,
  fix,
  marks,
  onPin,
  onShow,
  ...panel
}: NearbyPanelProps): ReactNode {
  const isWide = useIsWide();
  const formatDistance = useDistanceFormat();
  const { filters, origin } = choice;
  const reach =
    view && !filters?.radiusM
      ? reachOf(view, fix && origin)
      : { origin, isFromUser: fix !== null, radiusM: filters?.radiusM };
  const nearby = useNearbySpots(
    { origin: reach.origin, filters: { ...filters, radiusM: reach.radiusM } },
    view !== null,
  );
  const error = nearby.error ?? marks.error;
  const nextStep = (panel.step + 1) % panel.heights.length;
  const retry = (): void => {
    marks.retry();
    nearby.retry();
  };

  const heading = (
    <>
      <View style={styles.titles}>
        <Row wraps gap={8} style={styles.firstLine}>
          <AppText variant="panelTitle">{t("Nearby")}</AppText>
          {nearby.total > 0 && (
            <AppText variant="secondary" color="softInk" style={styles.summary}>
              {t("{count, plural, one {# spot} other {# spots}}, nearest first", {
                count: nearby.total,
              })}
            </AppText>
          )}
        </Row>
        <AppText variant="caption" color="softInk">
          {reachText(reach, formatDistance)}
        </AppText>
      </View>
      {nearby.isLoading || marks.isLoading ? (
        <Spinner size={20} />
      ) : (
        !isWide && <Icon name={nextStep > 0 ? "chevron-up" : "chevron-down"} color="action" />
      )}
    </>
  );

  return (
    <BottomPanel {...panel}>
      {isWide ? (
        <View style={styles.header}>{heading}</View>
      ) : (
        <Touchable
          aria-expanded={panel.step > 0}
          onPress={() => panel.onStepChange(nextStep)}
          style={styles.header}
        >
          {heading}
        </Touchable>
      )}
      {error && <RetryNotice error={error} onRetry={retry} style={styles.failure} />}
      <NearbyList
        spots={nearby.spots}
        origin={(reach.isFromUser && fix) || reach.origin}
        searchKey={JSON.stringify([filters, reach.isFromUser || reach.origin])}
        onEndReached={error ? undefined : nearby.loadMore}
        empty={
          nearby.isLoading || error ? null : (
            <NearbyEmpty choice={{ filters, origin: reach.origin }} onPin={onPin} onShow={onShow} />
          )
        }
      />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: space.md,
  },
  titles: { flex: 1 },
  firstLine: { alignItems: "baseline", rowGap: 0 },
  summary: { flexShrink: 1 },
  failure: { marginHorizontal: space.md },
});
