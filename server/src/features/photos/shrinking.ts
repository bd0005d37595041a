import sharp from "sharp";

// No picture is read twice, so the cache would only keep decoded ones in memory.
sharp.cache(false);

/** An upright JPEG with no metadata, which sharp writes only when asked. */
export function shrunkTo(sidePx: number, picture: Uint8Array): Promise<Buffer> {
  // Some phones write JPEGs that draw a harmless warning from the decoder.
  return sharp(picture, { autoOrient: true, failOn: "error" })
    .resize(sidePx, sidePx, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer();
}
