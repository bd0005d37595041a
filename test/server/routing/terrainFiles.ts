import { writeArrayBuffer } from "geotiff";
import { offsetBy, type LatLng } from "@/core/geo";
import { ORIGIN } from "./tinyMaps";

/** Heights by metres east and north of a sketch's origin. NaN is a void. */
export type Relief = (east: number, north: number) => number;

export function heightsAround(origin: LatLng, relief: Relief) {
  const metre = offsetBy(origin, 1, 1);
  return ({ lat, lng }: LatLng) =>
    relief(
      (lng - origin.lng) / (metre.lng - origin.lng),
      (lat - origin.lat) / (metre.lat - origin.lat),
    );
}

/** A square GeoTIFF around a middle, in the units of the coordinate system that `keys` name. */
export function geoTiffOf([x, y]: number[], step: number, side: number, heightAt, keys: object) {
  const [left, top] = [x - (side / 2) * step, y + (side / 2) * step];
  const values = Float32Array.from({ length: side * side }, (_, at) => {
    const heightM = heightAt(
      left + ((at % side) + 0.5) * step,
      top - (Math.floor(at / side) + 0.5) * step,
    );
    return Number.isNaN(heightM) ? -99 : heightM;
  });
  const placing = { ModelPixelScale: [step, step, 0], ModelTiepoint: [0, 0, 0, left, top, 0] };
  return new Uint8Array(
    writeArrayBuffer(values, {
      width: side,
      height: side,
      GDAL_NODATA: "-99\0",
      ...placing,
      ...keys,
    }),
  );
}

/** About 4 km to the east and west of the origin, at one arc second. */
export function terrainOf(relief: Relief) {
  const heightAt = heightsAround(ORIGIN, relief);
  const keys = { GTModelTypeGeoKey: 2, GeographicTypeGeoKey: 4326 };
  const middle = [ORIGIN.lng, ORIGIN.lat];
  return {
    "hills.tif": geoTiffOf(middle, 1 / 3600, 400, (lng, lat) => heightAt({ lat, lng }), keys),
  };
}
