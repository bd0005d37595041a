import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Place } from "@/core/api/places";
import type { LatLng } from "@/core/geo";
import { t } from "@/core/i18n";
import { useIsInView } from "@/hooks/use-is-in-view";
import { filterToPlant } from "@/lib/map/mapFilters";
import { useSidePanelWidth } from "@/lib/theme/layout";
import { shadows, space } from "@/lib/theme/tokens";
import { PlaceSearch } from "../map/PlaceSearch";
import { StatusBarFade } from "../map/StatusBarFade";
import { IconButton } from "../ui/IconButton";
import { OfflineBanner } from "../ui/OfflineBanner";
import { FilterButton } from "./FilterButton";
import { FilterChips } from "./FilterChips";
import { WelcomeNotice } from "./WelcomeNotice";

/** Down to the foot of the chips, below the status bar. */
export const MAP_HEADER_HEIGHT = 100;

interface MapHeaderProps {
  near: LatLng | null;
  isSearchReady: boolean;
  onChoosePlace: (place: Place) => void;
  onLocate: () => void;
  /** Part of the map in view is greyed out, as the device lacks it. */
  hasShade: boolean;
}

export function MapHeader({
  near,
  isSearchReady,
  onChoosePlace,
  onLocate,
  hasShade,
}: MapHeaderProps): ReactNode {
  const sideWidth = useSidePanelWidth();
  const insets = useSafeAreaInsets();
  const isInView = useIsInView();
  return (
    <View style={[styles.header, { left: sideWidth, paddingTop: insets.top + space.sm }]}>
      <StatusBarFade />
      <PlaceSearch
        near={near}
        isReady={isSearchReady && isInView && near === null}
        onChoose={onChoosePlace}
        onChoosePlant={filterToPlant}
        trailing={<FilterButton />}
        beside={
          <IconButton
            icon="locate-outline"
            label={t("Show my position")}
            look="floating"
            color="action"
            onPress={() => onLocate()}
          />
        }
      >
        <FilterChips />
        <WelcomeNotice style={styles.banner} />
        <OfflineBanner
          note={hasShade ? t("Grey parts may have more spots.") : undefined}
          style={styles.banner}
        />
      </PlaceSearch>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...StyleSheet.absoluteFill,
    zIndex: 2,
    padding: space.md,
    pointerEvents: "box-none",
  },
  banner: { marginTop: 4, boxShadow: shadows.soft },
});
