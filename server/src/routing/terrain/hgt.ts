import { TerrainError, type Raster } from "./raster";

/** An SRTM tile: a square of big-endian 16-bit heights, placed by nothing but its name. */
export function hgtRaster(name: string, bytes: Uint8Array): Raster {
  const side = Math.sqrt(bytes.length / 2);
  if (!Number.isInteger(side) || side < 2) {
    throw new TerrainError("is cut short, or is not an .hgt tile. Download it again.");
  }
  const corner = /([NS])(\d\d)[_-]?([EW])(\d{3})/.exec(name.toUpperCase());
  if (!corner) {
    throw new TerrainError("must be named after its south-west corner, as N42E001.hgt is.");
  }
  const south = Number(corner[2]) * (corner[1] === "S" ? -1 : 1);
  const west = Number(corner[4]) * (corner[3] === "W" ? -1 : 1);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    rows: side,
    columns: side,
    bbox: [west, south, west + 1, south + 1],
    cellAt: ({ lat, lng }) => [(south + 1 - lat) * (side - 1), (lng - west) * (side - 1)],
    async read([left, top, right, bottom]) {
      const heightsM = new Float32Array((right - left) * (bottom - top));
      for (let row = top, at = 0; row < bottom; row++) {
        for (let column = left; column < right; column++) {
          heightsM[at++] = view.getInt16(2 * (row * side + column));
        }
      }
      return heightsM;
    },
  };
}
