import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import MapView from "react-native-maps";
import { useAccessibility } from "@/hooks/use-accessibility";
import { useSteadyHandler } from "@/hooks/use-steady";
import { sizeWithin, type Camera } from "@/lib/map/camera";
import { fromCoordinate, fromRegion, toRegion } from "@/lib/map/mapRegion";
import type { MapCanvasProps } from "./mapProps";
import { NativeMarkers } from "./native/NativeMarkers";
import { NativeShapes } from "./native/NativeShapes";

const MOVE_MS = 400;

/** Google's own markers for shops and sights would be taken for ours. */
const GOOGLE_STYLE = [
  { featureType: "poi", elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { featureType: "poi.business", stylers: [{ visibility: "off" }] },
];

/** The phones' map: Apple's on iOS and Google's on Android. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { destination, size, padding, isStill = false, onPress, onLongPress } = props;
  const map = useRef<MapView>(null);
  const hasOpened = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useAccessibility("reduceMotion");
  const clearSize = sizeWithin(size, padding);
  const [initialRegion] = useState(() => toRegion(destination, clearSize));

  const moveTo = useSteadyHandler((camera: Camera) => {
    const isAnimated = hasOpened.current && !isStill && !isMotionReduced;
    map.current?.animateToRegion(toRegion(camera, clearSize), isAnimated ? MOVE_MS : 0);
    hasOpened.current = true;
  });
  useEffect(() => {
    if (isReady) moveTo(destination);
  }, [isReady, destination, moveTo]);

  return (
    <MapView
      ref={map}
      testID="map"
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      // Android applies padding to a map that may not exist yet.
      mapPadding={isReady ? padding : undefined}
      mapType={props.isSatellite ? "hybrid" : "standard"}
      customMapStyle={GOOGLE_STYLE}
      userInterfaceStyle="light"
      scrollEnabled={!isStill}
      zoomEnabled={!isStill}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) =>
        hasOpened.current && props.onCameraChange(fromRegion(region, clearSize))
      }
      onPress={({ nativeEvent: { action, coordinate } }) =>
        action !== "marker-press" && onPress?.(fromCoordinate(coordinate))
      }
      onLongPress={({ nativeEvent }) => onLongPress?.(fromCoordinate(nativeEvent.coordinate))}
    >
      <NativeShapes circles={props.circles} lines={props.lines} />
      <NativeMarkers {...props} />
    </MapView>
  );
}
