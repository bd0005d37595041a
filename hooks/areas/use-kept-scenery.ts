import { useEffect, useState } from "react";
import { keptSceneryIn, type SceneryShape } from "@/lib/areas/keptScenery";
import type { MapView } from "@/lib/map/camera";
import { areaToLoad } from "@/lib/map/mapArea";
import { useKeptAreas } from "@/lib/spots/keptAreas";
import { useIsOffline } from "../use-is-offline";
import { useSteadyValue } from "../use-steady";

/** Offline, when a phone's own map may be blank: the kept ways and water in a view. */
export function useKeptScenery(view: MapView): SceneryShape[] {
  const isOffline = useIsOffline();
  const hasAreas = useKeptAreas(({ areas }) => areas.length > 0);
  const bbox = useSteadyValue(isOffline && hasAreas ? areaToLoad(view).bbox : null);
  const [shapes, setShapes] = useState<SceneryShape[]>([]);

  useEffect(() => {
    if (!bbox) return;
    let isWanted = true;
    // A file that cannot be read leaves the map as the phone draws it.
    void keptSceneryIn(bbox)
      .catch(() => [])
      .then((found) => isWanted && setShapes(found));
    return () => {
      isWanted = false;
    };
  }, [bbox]);
  return bbox ? shapes : [];
}
