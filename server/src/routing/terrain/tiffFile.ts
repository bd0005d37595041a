import type { FileHandle } from "node:fs/promises";
import { GeoTIFF, type GeoTIFFImage } from "geotiff";

type Source = Parameters<typeof GeoTIFF.fromSource>[0];

/** The library looks for a directory by reading more than it needs. */
const READ_AHEAD_BYTES = 64 * 1024;

/**
 * The library's own file reader pads with zeros past the end. A cut file would then lie at sea
 * level, and one damaged count could take gigabytes.
 */
export async function firstImageIn(file: FileHandle): Promise<GeoTIFFImage> {
  const { size } = await file.stat();
  const fetchSlice: Source["fetchSlice"] = async ({ offset, length }) => {
    if (offset + length > size + READ_AHEAD_BYTES) throw new RangeError("The file ends too soon.");
    const bytes = new Uint8Array(Math.min(length, size - offset));
    await file.read(bytes, 0, bytes.length, offset);
    return { offset, length: bytes.length, data: bytes.buffer };
  };
  const tiff = await GeoTIFF.fromSource({
    fileSize: size,
    fetchSlice,
    fetch: (slices) => Promise.all(slices.map(async (slice) => (await fetchSlice(slice)).data)),
    close: () => file.close(),
  });
  return tiff.getImage();
}
