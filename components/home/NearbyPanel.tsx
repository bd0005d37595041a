import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import type { MapSpots } from "@/hooks/map/use-map-spots";
import { useNearbySpots, type NearbySearch } from "@/hooks/spots/use-nearby-spots";
import type { MapView } from "@/lib/map/camera";
import { areaToList } from "@/lib/map/mapArea";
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

function summaryOf(total: number, hasFix: boolean): string {
  if (total === 0) return hasFix ? "" : t("Distances from the map centre");
  const count = t("{count, plural, one {# spot} other {# spots}}", { count: total });
  return `${count}, ${hasFix ? t("nearest first") : t("distances from the map centre")}`;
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
  const bbox = view && !choice.filters?.radiusM ? areaToList(view) : undefined;
  const nearby = useNearbySpots({ ...choice, bbox }, view !== null);
  const error = nearby.error ?? marks.error;
  const nextStep = (panel.step + 1) % panel.heights.length;
  const retry = (): void => {
    marks.retry();
    nearby.retry();
  };

  const heading = (
    <>
      <Row wraps gap={8} style={styles.titles}>
        <AppText variant="panelTitle">{t("Nearby")}</AppText>
        <AppText variant="secondary" color="softInk" style={styles.summary}>
          {summaryOf(nearby.total, fix !== null)}
        </AppText>
      </Row>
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
        origin={fix ?? choice.origin}
        onEndReached={error ? undefined : nearby.loadMore}
        empty={
          nearby.isLoading || error ? null : (
            <NearbyEmpty
              choice={view && bbox ? { ...choice, origin: view.centre } : choice}
              onPin={onPin}
              onShow={onShow}
            />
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
  titles: { flex: 1, alignItems: "baseline", rowGap: 0 },
  summary: { flexShrink: 1 },
  failure: { marginHorizontal: space.md },
});
