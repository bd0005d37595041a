import { SQUARE_ZOOM } from "@/core/api/squares";
import type { Bbox } from "@/core/geo";
import { bboxOfTile, finestTilesOver, tileAt } from "@/core/tiles";
import { unknownParts } from "@/lib/areas/unknownParts";
import type { MapView } from "@/lib/map/camera";
import { useBrowsedTiles } from "@/lib/spots/browsedTiles";
import { useIsOffline } from "../use-is-offline";
import { useSteadyValue } from "../use-steady";
import { useKeptTiles } from "./use-is-kept";

/** Nine tiles of so many zooms less than the view's reach well past any screen. */
const ZOOMS_OUT = 3;
/** A phone's map joins two corners the short way round the world. */
const WIDEST_ZOOM = 2;

/** Offline, the parts of the map around a view for which the device may lack spots. */
export function useUnknownParts(view: MapView | null): Bbox[] {
  const isOffline = useIsOffline();
  const browsed = useBrowsedTiles(({ tiles }) => (isOffline ? tiles : null));
  const kept = useKeptTiles();
  const zoom = Math.floor(view?.zoom ?? 0) - ZOOMS_OUT;
  const middle = useSteadyValue(
    view && isOffline && tileAt(view.centre, Math.min(SQUARE_ZOOM, Math.max(WIDEST_ZOOM, zoom))),
  );
  if (!middle || !browsed) return [];
  const around = finestTilesOver(bboxOfTile(middle, 0.5), middle.z, Infinity);
  return unknownParts(around, [...browsed, ...kept]);
}
