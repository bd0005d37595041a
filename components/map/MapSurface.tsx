import { useEffect, useImperativeHandle, useMemo, useState, type ReactNode, type Ref } from "react";
import { Dimensions, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { LatLng } from "@/core/geo";
import { useIsPastFirstFrame } from "@/hooks/use-first-frame";
import { useSteadyHandler, useSteadyValue } from "@/hooks/use-steady";
import {
  cameraFitting,
  clampZoom,
  NO_PADDING,
  sizeWithin,
  viewOf,
  WORLD_CAMERA,
  ZOOMS,
  type Camera,
  type MapView,
  type Padding,
  type Size,
} from "@/lib/map/camera";
import { themedStyles } from "@/lib/theme/theme";
import { MapCanvas } from "./MapCanvas";
import type { MapContent } from "./mapProps";

export interface MapHandle {
  /** Keeps the zoom when given none. */
  moveTo(centre: LatLng, zoom?: number): void;
  zoomBy(steps: number): void;
  /** Fits the points with room around them, and comes no closer than a neighbourhood. */
  show(points: readonly LatLng[]): void;
}

export interface MapSurfaceProps extends MapContent {
  /** Where the map opens. It moves whenever these numbers change, and the user is free to pan away. */
  camera?: Camera;
  /** In place of `camera`, unless empty. It fits again when the points or the room for them change. */
  fit?: readonly LatLng[];
  /** The edges that headers and panels cover. The centre, a fit and the credit stay clear of them. */
  padding?: Partial<Padding>;
  /** On opening, and each time the map comes to rest. */
  onViewChange?: (view: MapView) => void;
  /** It fills its parent by default. */
  style?: StyleProp<ViewStyle>;
  ref?: Ref<MapHandle>;
}

/** Every map in the app. */
export function MapSurface({
  camera = WORLD_CAMERA,
  fit,
  padding: givenPadding,
  onViewChange,
  style = StyleSheet.absoluteFill,
  ref,
  ...content
}: MapSurfaceProps): ReactNode {
  const styles = useStyles();
  const [measured, setMeasured] = useState<Size>(() => Dimensions.get("window"));
  const size = useSteadyValue({ width: measured.width, height: measured.height });
  const padding = useSteadyValue({ ...NO_PADDING, ...givenPadding });
  const wanted = useSteadyValue(
    fit?.length
      ? cameraFitting(fit, sizeWithin(size, padding))
      : cameraAt(camera.centre, camera.zoom),
  );
  const [followed, setFollowed] = useState(wanted);
  const [destination, setDestination] = useState(wanted);
  const [current, setCurrent] = useState(wanted);

  // The view is reported as the move starts, so that its markers load on the way.
  const goTo = (next: Camera): void => {
    setDestination(next);
    setCurrent(next);
  };
  if (wanted !== followed) {
    setFollowed(wanted);
    goTo(wanted);
  }
  useImperativeHandle(ref, () => ({
    moveTo: (centre, zoom) => goTo(cameraAt(centre, zoom ?? current.zoom)),
    zoomBy: (steps) => goTo(cameraAt(current.centre, Math.round(current.zoom) + steps)),
    show(points) {
      const { centre, zoom } = cameraFitting(points, sizeWithin(size, padding));
      goTo(cameraAt(centre, Math.min(zoom - 0.5, ZOOMS.neighbourhood)));
    },
  }));

  const isPastFirstFrame = useIsPastFirstFrame();
  const reportView = useSteadyHandler(onViewChange);
  const view = useMemo(() => viewOf(current, size, padding), [current, size, padding]);
  useEffect(() => void reportView(view), [reportView, view]);

  return (
    <View
      style={[styles.surface, content.isStill && styles.still, style]}
      // In a browser, a screen that is out of view has no size.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setMeasured(layout)}
    >
      {isPastFirstFrame && (
        <MapCanvas
          {...content}
          destination={destination}
          view={view}
          size={size}
          padding={padding}
          onCameraChange={setCurrent}
        />
      )}
    </View>
  );
}

function cameraAt({ lat, lng }: LatLng, zoom: number): Camera {
  return { centre: { lat, lng }, zoom: clampZoom(zoom) };
}

const useStyles = themedStyles((colors) => ({
  surface: { overflow: "hidden", backgroundColor: colors.page },
  still: { pointerEvents: "none" },
}));
