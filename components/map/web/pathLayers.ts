import type { FilterSpecification, LayerSpecification } from "maplibre-gl";
import { byClass, byZoom, line, PAINTS } from "./styleParts";

/** Dash and gap, in widths of the line. Pavements stay plain, or a town would be all dashes. */
const DASHES = { path: [2.2, 1.4], track: [5, 1.6], steps: [0.5, 0.5] };

function dashedLayer([kind, dashes]: [string, number[]]): LayerSpecification {
  const scale = kind === "steps" ? 2 : 1;
  const paint = {
    "line-color": PAINTS.trail,
    "line-width": byZoom({ 13: 0.9 * scale, 15: 1.4 * scale, 19: 3.5 * scale }),
    "line-dasharray": dashes,
  };
  const filter: FilterSpecification = ["==", ["get", "class"], kind];
  return { ...line(`${kind} dashes`, "path", paint, { "line-cap": "butt" }), filter };
}

/** A pale bed for every path, and dashes that make trails stand out in a wood. */
export const PATH_LAYERS: LayerSpecification[] = [
  line("path", "path", {
    "line-color": PAINTS.street,
    "line-opacity": 0.8,
    "line-width": byZoom({
      13: byClass({ path: 2, track: 2.4 }, 0.7),
      15: byClass({ path: 3.2, track: 4 }, 1.8),
      19: 10,
    }),
  }),
  ...Object.entries(DASHES).map(dashedLayer),
];
