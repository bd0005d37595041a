import { fileTypeFromBuffer } from "file-type";
import sharp from "sharp";
import { Refusal } from "@/core/api/errors";
import { MAX_PHOTO_MEGAPIXELS, PHOTO_SIDE_PX } from "@/core/api/photos";
import { t } from "@/core/i18n";

// sharp would also draw an SVG, whose cost no limit on bytes or pixels bounds.
const RASTER_TYPES = ["jpg", "png", "apng", "webp", "avif", "gif"];

function refuseUnreadable(): never {
  throw new Refusal("invalid", t("That file is not a whole JPEG, PNG, WebP, AVIF or GIF picture."));
}

/** An upload as an upright JPEG of at most `PHOTO_SIDE_PX`. sharp writes no metadata unless asked. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  const type = await fileTypeFromBuffer(upload).catch(refuseUnreadable);
  if (!type || !RASTER_TYPES.includes(type.ext)) refuseUnreadable();

  const header = sharp(upload, { limitInputPixels: false }).metadata();
  const { width, height } = await header.catch(refuseUnreadable);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    throw new Refusal(
      "too_large",
      t("A photo can have at most {max} megapixels.", { max: MAX_PHOTO_MEGAPIXELS }),
    );
  }

  // Some phones write JPEGs that draw a harmless warning from the decoder.
  return sharp(upload, { autoOrient: true, failOn: "error" })
    .resize(PHOTO_SIDE_PX, PHOTO_SIDE_PX, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer()
    .catch(refuseUnreadable);
}
