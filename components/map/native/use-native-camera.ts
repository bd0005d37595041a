import { useEffect, useRef, useState, type RefObject } from "react";
import { Platform } from "react-native";
import type MapView from "react-native-maps";
import type { Camera as GoogleCamera, MapViewProps } from "react-native-maps";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAccessibility } from "@/hooks/use-accessibility";
import { useSteadyHandler } from "@/hooks/use-steady";
import { sizeWithin, type Camera } from "@/lib/map/camera";
import { fromRegion, toCoordinate, toRegion } from "@/lib/map/mapRegion";
import type { MapCanvasProps } from "../mapProps";

const MOVE_MS = 400;
const IS_GOOGLE_MAP = Platform.OS === "android";

/** Android moves before it applies new padding, so a region would be fitted to the wrong room. */
function toGoogleCamera({ centre, zoom }: Camera): GoogleCamera {
  return { center: toCoordinate(centre), zoom, heading: 0, pitch: 0 };
}

/** Moves the native map and reports where it rests. The map is made anew whenever `key` changes. */
export function useNativeCamera(
  map: RefObject<MapView | null>,
  { destination, size, padding, isStill, onCameraChange }: MapCanvasProps,
): { key: number; cameraProps: MapViewProps } {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useAccessibility("reduceMotion");
  const [opening, setOpening] = useState({ key: 0, camera: destination });
  const [isReady, setIsReady] = useState(false);
  const hasOpened = useRef(false);
  const wanted = useRef(destination);
  const arrivalMs = useRef(0);
  const clearSize = sizeWithin(size, padding);

  const move = useSteadyHandler((duration: number) => {
    arrivalMs.current = Date.now() + duration;
    if (!IS_GOOGLE_MAP) map.current?.animateToRegion(toRegion(wanted.current, clearSize), duration);
    else if (duration > 0) map.current?.animateCamera(toGoogleCamera(wanted.current), { duration });
    else map.current?.setCamera(toGoogleCamera(wanted.current));
  });
  const glide = useSteadyHandler(() => move(isStill || isMotionReduced ? 0 : MOVE_MS));

  useEffect(() => {
    wanted.current = destination;
    if (hasOpened.current) glide();
  }, [destination, glide]);
  useEffect(() => {
    hasOpened.current = isReady;
    if (isReady) move(0);
  }, [isReady, move]);
  useEffect(() => {
    // New padding stops Google's map wherever it has got to.
    if (IS_GOOGLE_MAP && Date.now() < arrivalMs.current) move(0);
  }, [padding, move]);

  const platformProps: MapViewProps = IS_GOOGLE_MAP
    ? {
        initialCamera: toGoogleCamera(opening.camera),
        // Android applies padding to a map that may not exist yet.
        mapPadding: isReady ? padding : undefined,
      }
    : {
        initialRegion: toRegion(opening.camera, clearSize),
        // Apple's map adds the status bar to its padding by itself.
        mapPadding: { ...padding, top: Math.max(0, padding.top - insets.top) },
      };

  return {
    key: opening.key,
    cameraProps: {
      ...platformProps,
      onMapReady() {
        if (!isReady) return setIsReady(true);
        // Android rebuilds a map that was out of view, with the markers and lines it had before.
        hasOpened.current = false;
        setIsReady(false);
        setOpening({ key: opening.key + 1, camera: wanted.current });
      },
      onRegionChangeComplete(region, { isGesture }) {
        if (!hasOpened.current) return;
        const camera = fromRegion(region, clearSize);
        if (isGesture) wanted.current = camera;
        onCameraChange(camera);
      },
    },
  };
}
