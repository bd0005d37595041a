import { useRef, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView from "react-native-maps";
import { fromCoordinate } from "@/lib/map/mapRegion";
import { useScheme } from "@/lib/theme/theme";
import type { MapCanvasProps } from "./mapProps";
import { GOOGLE_STYLES } from "./native/googleStyles";
import { NativeFeatures } from "./native/NativeFeatures";
import { useNativeCamera } from "./native/use-native-camera";

/** The phones' map: Apple's on iOS and Google's on Android. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { isStill = false, onPress, onLongPress } = props;
  const scheme = useScheme();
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
      customMapStyle={GOOGLE_STYLES[scheme]}
      userInterfaceStyle={Platform.OS === "ios" ? scheme : "light"}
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
