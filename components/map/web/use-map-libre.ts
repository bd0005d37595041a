import { Map as MapLibre } from "maplibre-gl";
import { useEffect, useRef, useState } from "react";
import { MAX_ZOOM } from "@/core/api/map";
import { t } from "@/core/i18n";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useSteadyHandler } from "@/hooks/use-steady";
import { MAP_COLORS, type MapColors } from "@/lib/theme/mapColors";
import { useScheme } from "@/lib/theme/theme";
import { MOTION_MS } from "@/lib/theme/tokens";
import type { MapCanvasProps } from "../mapProps";
import { fromLngLat } from "./lngLat";
import { MAP_STYLE } from "./mapStyle";
import { TILE_SOURCE } from "./styleParts";

/** MapLibre's tiles are 512 wide, so its zooms are one below the app's. */
const ZOOM_OFFSET = 1;
const MAX_GLIDE_ZOOM_STEPS = 4;

interface HostedMap {
  attach: (container: HTMLDivElement | null) => void;
  map: MapLibre | null;
  isUnsupported: boolean;
}

function createMap(
  container: HTMLElement,
  props: MapCanvasProps,
  colors: MapColors,
): MapLibre | null {
  const state = Object.entries(colors).map(([name, color]) => [name, { default: color }]);
  try {
    const map = new MapLibre({
      container,
      style: { ...MAP_STYLE, state: Object.fromEntries(state) },
      validateStyle: false,
      center: props.destination.centre,
      zoom: props.destination.zoom - ZOOM_OFFSET,
      maxZoom: MAX_ZOOM - ZOOM_OFFSET,
      interactive: !props.isStill,
      // A resize of its own could come in the middle of a move, and misplace it.
      trackResize: false,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      maxPitch: 0,
      locale: { "Map.Title": t("Street map") },
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    // A tile that fails leaves the wider one under it on show, and is asked for again when online.
    map.on("error", () => {});
    return map.setPadding(props.padding);
  } catch {
    return null;
  }
}

/** Keeps a MapLibre map in a container, with its camera following the props. */
export function useMapLibre(props: MapCanvasProps): HostedMap {
  const { destination, size, padding, isStill, onCameraChange } = props;
  const [container, attach] = useState<HTMLDivElement | null>(null);
  const [map, setMap] = useState<MapLibre | null>();
  const reached = useRef(destination);
  const colors = MAP_COLORS[useScheme()];

  const open = useSteadyHandler((element: HTMLElement) => {
    const opened = createMap(element, props, colors);
    reached.current = destination;
    setMap(opened);
    // Freeing WebGL is slow, so it waits until the next screen shows.
    return () => void setTimeout(() => opened?.remove(), MOTION_MS);
  });
  useEffect(() => (container ? open(container) : undefined), [container, open]);

  useEffect(() => {
    if (!map) return;
    const paint = (): void => {
      for (const [name, color] of Object.entries(colors)) map.setGlobalStateProperty(name, color);
    };
    if (map.getSource(TILE_SOURCE)) paint();
    return map.on("style.load", paint).unsubscribe;
  }, [map, colors]);

  useEffect(() => void map?.resize(), [map, size]);

  useEffect(() => {
    if (!map) return;
    const target = { center: destination.centre, zoom: destination.zoom - ZOOM_OFFSET, padding };
    const isNear =
      Math.abs(map.getZoom() - target.zoom) <= MAX_GLIDE_ZOOM_STEPS &&
      map.getBounds().contains(target.center);
    if (reached.current === destination) map.easeTo({ padding, duration: MOTION_MS });
    else map.easeTo({ ...target, duration: isNear && !isStill ? 2 * MOTION_MS : 0 });

    const rest = (): void => {
      reached.current = destination;
      onCameraChange({ centre: fromLngLat(map.getCenter()), zoom: map.getZoom() + ZOOM_OFFSET });
    };
    // Listening starts after the move does, since that ends the one before it half way.
    if (!map.isMoving()) rest();
    return map.on("moveend", rest).unsubscribe;
  }, [map, destination, size, padding, isStill, onCameraChange]);

  const isOffline = useIsOffline();
  const hasMissedTiles = useRef(false);
  useEffect(() => {
    if (!isOffline && hasMissedTiles.current && map?.getSource(TILE_SOURCE))
      map.refreshTiles(TILE_SOURCE);
    hasMissedTiles.current = isOffline;
  }, [map, isOffline]);

  return { attach, map: map ?? null, isUnsupported: map === null };
}
