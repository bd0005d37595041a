import { fileTypeFromBuffer } from "file-type";
import sharp, { type Metadata } from "sharp";
import { Refusal } from "@/core/api/errors";
import { MAX_PHOTO_MEGAPIXELS, PHOTO_SIDE_PX, SMALL_PHOTO_SIDE_PX } from "@/core/api/photos";
import { t } from "@/core/i18n";

// sharp would also draw an SVG, whose cost no limit on bytes or pixels bounds.
const RASTER_TYPES = ["jpg", "png", "apng", "webp", "avif", "gif"];
/** Even a picture that is read a few rows at a time holds those rows whole. */
const MAX_SIDE_PX = 20_000;

// No picture is read twice, so the cache would only keep decoded ones in memory.
sharp.cache(false);

/** Two upright JPEGs with no metadata, which sharp writes only when asked. */
export interface CleanPhoto {
  image: Buffer;
  small: Buffer;
}

function refuseUnreadable(): never {
  throw new Refusal("invalid", t("That file is not a whole JPEG, PNG, WebP, AVIF or GIF picture."));
}

/** A camera's JPEG is shrunk as it is read. What must be decoded whole may take about 250 MB. */
function maxMegapixels({ format, isProgressive, depth }: Metadata): number {
  if (format === "heif") return depth === "uchar" ? 13 : 6;
  const isReadInRows = (format === "jpeg" || format === "png") && !isProgressive;
  return isReadInRows ? MAX_PHOTO_MEGAPIXELS : 25;
}

function refuseOversized(header: Metadata): void {
  const megapixels = maxMegapixels(header);
  if (header.width * header.height > megapixels * 1_000_000) {
    throw new Refusal(
      "too_large",
      megapixels === MAX_PHOTO_MEGAPIXELS
        ? t("A photo can have at most {megapixels} megapixels.", { megapixels })
        : t(
            "A picture of this kind can have at most {megapixels} megapixels. Make it smaller, or save it as an ordinary JPEG.",
            { megapixels },
          ),
    );
  }
  if (Math.max(header.width, header.height) > MAX_SIDE_PX) {
    throw new Refusal(
      "too_large",
      t("A photo can be at most {pixels, number} pixels wide or high.", { pixels: MAX_SIDE_PX }),
    );
  }
}

function shrunkTo(sidePx: number, picture: Uint8Array): Promise<Buffer> {
  // Some phones write JPEGs that draw a harmless warning from the decoder.
  return sharp(picture, { autoOrient: true, failOn: "error" })
    .resize(sidePx, sidePx, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer();
}

export function smallCopyOf(image: Uint8Array): Promise<Buffer> {
  return shrunkTo(SMALL_PHOTO_SIDE_PX, image);
}

export async function cleanPhoto(upload: Buffer): Promise<CleanPhoto> {
  const type = await fileTypeFromBuffer(upload).catch(refuseUnreadable);
  if (!type || !RASTER_TYPES.includes(type.ext)) refuseUnreadable();
  const header = sharp(upload, { limitInputPixels: false }).metadata();
  refuseOversized(await header.catch(refuseUnreadable));
  const image = await shrunkTo(PHOTO_SIDE_PX, upload).catch(refuseUnreadable);
  return { image, small: await smallCopyOf(image) };
}
