import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";

export function featuresOf(bytes: Uint8Array, layerName: string) {
  const layer = new VectorTile(new PbfReader(bytes)).layers[layerName];
  return Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index));
}

export function namesIn(bytes: Uint8Array, layerName: string) {
  return featuresOf(bytes, layerName).map(({ properties }) => properties.name);
}
