import { ScaleControl, type Map as MapLibre } from "maplibre-gl";
import { useEffect, useRef, type CSSProperties, type ReactNode } from "react";
import { usePreferences } from "@/lib/preferences/preferencesStore";

const MAX_WIDTH = 80;

/** MapLibre's own, in a holder of ours, since the map's corners lie under panels. */
export function ScaleBar({ map, style }: { map: MapLibre; style: CSSProperties }): ReactNode {
  const holder = useRef<HTMLSpanElement>(null);
  const unit = usePreferences((preferences) => preferences.units);
  useEffect(() => {
    const control = new ScaleControl({ maxWidth: MAX_WIDTH, unit });
    holder.current?.append(control.onAdd(map));
    return () => control.onRemove();
  }, [map, unit]);
  return <span ref={holder} className="map-scale" style={style} aria-hidden />;
}
