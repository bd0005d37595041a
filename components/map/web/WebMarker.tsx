import { Marker, type Map as MapLibre } from "maplibre-gl";
import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { createPortal } from "react-dom";
import type { LatLng } from "@/core/geo";
import { fromLngLat } from "./lngLat";

export const HostMap = createContext<MapLibre | null>(null);

interface WebMarkerProps extends LatLng {
  level: number;
  anchor?: "center" | "bottom";
  onDragEnd?: (position: LatLng) => void;
  children: ReactNode;
}

/** Holds its children over a point of the map. */
export function WebMarker({
  lat,
  lng,
  level,
  anchor,
  onDragEnd,
  children,
}: WebMarkerProps): ReactNode {
  const map = use(HostMap);
  const [marker] = useState(() => {
    const element = document.createElement("div");
    // MapLibre would make this a button called "Map marker", around our own.
    element.role = "none";
    element.ariaLabel = "";
    return new Marker({ element, anchor });
  });

  useEffect(() => {
    marker.setLngLat({ lat, lng });
    marker.getElement().style.setProperty("z-index", String(level));
  }, [marker, lat, lng, level]);

  useEffect(() => {
    if (map) marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  useEffect(() => {
    marker.setDraggable(Boolean(onDragEnd));
    return (
      onDragEnd && marker.on("dragend", () => onDragEnd(fromLngLat(marker.getLngLat()))).unsubscribe
    );
  }, [marker, onDragEnd]);

  return createPortal(children, marker.getElement());
}
