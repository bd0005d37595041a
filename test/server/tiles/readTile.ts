import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import type { LatLng } from "@/core/geo";
import { toWorld } from "@/core/mercator";

export function tileAt(position: LatLng, z: number) {
  const { x, y } = toWorld(position);
  return { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) };
}

export function featuresOf(bytes: Uint8Array, layerName: string) {
  const layer = new VectorTile(new PbfReader(bytes)).layers[layerName];
  return Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index));
}

export function namesIn(bytes: Uint8Array, layerName: string) {
  return featuresOf(bytes, layerName).map(({ properties }) => properties.name);
}
