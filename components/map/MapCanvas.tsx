import { useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import MapView from "react-native-maps";
import { fromCoordinate } from "@/lib/map/mapRegion";
import type { MapCanvasProps } from "./mapProps";
import { NativeFeatures } from "./native/NativeFeatures";
import { useNativeCamera } from "./native/use-native-camera";

/** Google's own markers for shops and sights would be taken for ours. */
const GOOGLE_STYLE = [
  { featureType: "poi", elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { featureType: "poi.business", stylers: [{ visibility: "off" }] },
];

/** The phones' map: Apple's on iOS and Google's on Android. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { isStill = false, onPress, onLongPress } = props;
  const map = useRef<MapView>(null);
  const { key, cameraProps } = useNativeCamera(map, props);

  return (
    <MapView
      key={key}
      {...cameraProps}
      ref={map}
      testID="map"
      style={StyleSheet.absoluteFill}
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
      // Google's map would keep a tap on a park's name to itself.
      poiClickEnabled={false}
      showsIndoors={false}
      onPress={({ nativeEvent: { action, coordinate } }) =>
        action !== "marker-press" && onPress?.(fromCoordinate(coordinate))
      }
      onLongPress={({ nativeEvent }) => onLongPress?.(fromCoordinate(nativeEvent.coordinate))}
    >
      <NativeFeatures {...props} />
    </MapView>
  );
}
