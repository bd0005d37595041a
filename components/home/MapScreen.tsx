import { useNavigation } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { boxTouches } from "@/core/boxes";
import type { LatLng } from "@/core/geo";
import { useUnknownParts } from "@/hooks/areas/use-unknown-parts";
import { useHomeCamera } from "@/hooks/home/use-home-camera";
import { useHomeChoice } from "@/hooks/home/use-home-choice";
import { usePinDrop } from "@/hooks/home/use-pin-drop";
import { useClusterOpening } from "@/hooks/map/use-cluster-opening";
import { useMapSpots, useRestingView } from "@/hooks/map/use-map-spots";
import { useKeepSpotsNear } from "@/hooks/spots/use-keep-spots-near";
import { ZOOMS } from "@/lib/map/camera";
import { areaToList } from "@/lib/map/mapArea";
import { useSidePanelWidth } from "@/lib/theme/layout";
import { ClusterSheet } from "../map/ClusterSheet";
import { MapSurface, type MapHandle } from "../map/MapSurface";
import { MapButtons } from "./MapButtons";
import { MAP_HEADER_HEIGHT, MapHeader } from "./MapHeader";
import { NearbyPanel, nearbyPanelHeights } from "./NearbyPanel";

export function MapScreen(): ReactNode {
  const sideWidth = useSidePanelWidth();
  const navigation = useNavigation();
  const map = useRef<MapHandle>(null);
  const moveTo = (centre: LatLng, zoom: number): void => map.current?.moveTo(centre, zoom);
  const { opening, view, noteView, fix, isLost, locate } = useHomeCamera(moveTo, (points) =>
    map.current?.show(points),
  );
  const resting = useRestingView(view);
  const choice = useHomeChoice(fix, (resting ?? opening).centre);
  const marks = useMapSpots(view, choice);
  const clusters = useClusterOpening(view, moveTo);
  const { pinAt, pinHere, isWaitingForFix } = usePinDrop((view ?? opening).centre);
  const placeInView = resting && resting.zoom >= ZOOMS.country ? resting.centre : null;
  useKeepSpotsNear(placeInView, resting ? areaToList(resting) : undefined);
  const unknownParts = useUnknownParts(view);

  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const panelHeights = nearbyPanelHeights(height);
  const panelTop = useSharedValue(height);
  const [panelStep, setPanelStep] = useState(1);
  const [isSatellite, setIsSatellite] = useState(false);

  // The map comes last, so that a keyboard or screen reader reaches the controls before its markers.
  return (
    <View style={styles.screen}>
      <MapHeader
        near={placeInView}
        isSearchReady={isLost}
        onChoosePlace={(place) => moveTo(place, place.zoom)}
        onLocate={locate}
        hasShade={unknownParts.some((part) => view && boxTouches(view.bbox, part))}
      />
      <View style={styles.overMap}>
        <MapButtons
          panelTop={panelTop}
          view={view}
          isSatellite={isSatellite}
          isPinning={isWaitingForFix}
          onSatelliteChange={setIsSatellite}
          onZoom={(steps) => map.current?.zoomBy(steps)}
          onPin={pinHere}
        />
        <NearbyPanel
          heights={panelHeights}
          step={panelStep}
          onStepChange={setPanelStep}
          top={panelTop}
          view={resting}
          choice={choice}
          fix={fix}
          marks={marks}
          onPin={pinHere}
          onShow={(spot) => moveTo(spot, ZOOMS.neighbourhood)}
        />
      </View>
      <MapSurface
        ref={map}
        camera={opening}
        padding={{
          top: insets.top + MAP_HEADER_HEIGHT,
          bottom: sideWidth > 0 ? 0 : panelHeights[panelStep],
        }}
        style={[StyleSheet.absoluteFill, { left: sideWidth }]}
        spots={marks.spots}
        clusters={marks.clusters}
        shades={unknownParts}
        userPosition={fix}
        isSatellite={isSatellite}
        onViewChange={noteView}
        onSpotPress={(id) => navigation.navigate("Spot", { id })}
        onClusterPress={clusters.open}
        onPress={() => Keyboard.dismiss()}
        onLongPress={pinAt}
      />
      <ClusterSheet cluster={clusters.listed} choice={choice} onClose={clusters.closeList} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  overMap: { ...StyleSheet.absoluteFill, zIndex: 1, pointerEvents: "box-none" },
});
