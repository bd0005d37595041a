import type { Map as MapLibre } from "maplibre-gl";
import { useEffect } from "react";
import { useSteadyHandler } from "@/hooks/use-steady";
import type { MapContent } from "../mapProps";
import { fromLngLat } from "./lngLat";

const LONG_PRESS_MS = 500;
const MAX_DRIFT_PX = 8;

/** Taps and long presses on the map itself, by finger or mouse. */
export function useMapPresses(map: MapLibre | null, content: MapContent): void {
  const press = useSteadyHandler(content.onPress);
  const longPress = useSteadyHandler(content.onLongPress);

  useEffect(() => {
    if (!map) return;
    const canvas = map.getCanvas();
    const listening = new AbortController();
    const options = { signal: listening.signal };
    let timer: number | undefined;
    let start = { x: 0, y: 0 };
    let wasLong = false;

    const cancel = (): void => window.clearTimeout(timer);
    const begin = ({ isPrimary, button, offsetX: x, offsetY: y }: PointerEvent): void => {
      cancel();
      wasLong = false;
      if (!isPrimary || button !== 0) return;
      start = { x, y };
      timer = window.setTimeout(() => {
        wasLong = true;
        longPress(fromLngLat(map.unproject([x, y])));
      }, LONG_PRESS_MS);
    };
    const drift = ({ offsetX, offsetY }: PointerEvent): void => {
      if (Math.hypot(offsetX - start.x, offsetY - start.y) > MAX_DRIFT_PX) cancel();
    };

    canvas.addEventListener("pointerdown", begin, options);
    canvas.addEventListener("pointermove", drift, options);
    for (const end of ["pointerup", "pointercancel", "pointerleave"])
      canvas.addEventListener(end, cancel, options);
    // Lifting the finger would otherwise click whatever the long press has opened under it.
    canvas.addEventListener("touchend", (event) => wasLong && event.preventDefault(), options);
    const clicks = map.on("click", ({ lngLat, originalEvent }) => {
      if (!wasLong && originalEvent.target === canvas) press(fromLngLat(lngLat));
    });

    return () => {
      cancel();
      listening.abort();
      clicks.unsubscribe();
    };
  }, [map, press, longPress]);
}
