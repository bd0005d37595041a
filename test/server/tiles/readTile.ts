import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import { tileAt } from "@/core/tiles";
import { drawTile } from "@/server/src/features/tiles/drawTile";
import { ringContains } from "@/server/src/routing/scenery/rings";

export function featuresOf(bytes: Uint8Array, layerName: string) {
  const layer = new VectorTile(new PbfReader(bytes)).layers[layerName];
  return Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index));
}

export function namesIn(bytes: Uint8Array, layerName: string) {
  return featuresOf(bytes, layerName).map(({ properties }) => properties.name);
}

export const encloses = (rings, [lng, lat]) =>
  rings.filter((ring) => ringContains(ring.flat(), lng, lat)).length % 2 === 1;

/** Paints the ground's layers in the style's order, and says what is on top. */
export function groundAt(regions, position, zoom) {
  const { x, y, z } = tileAt(position, zoom);
  const bytes = drawTile(regions, { x, y, z });
  const covers = (feature) => {
    const { type, coordinates } = feature.toGeoJSON(x, y, z).geometry;
    return encloses(type === "Polygon" ? coordinates : coordinates.flat(), [
      position.lng,
      position.lat,
    ]);
  };
  const top = ["land", "sea", "continent", "ocean"].find((layer) =>
    featuresOf(bytes, layer).some(covers),
  );
  return top === "sea" || top === "ocean" ? "water" : "land";
}
