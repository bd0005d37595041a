import { fileTypeFromBuffer } from "file-type";
import sharp, { type Metadata } from "sharp";
import { Refusal } from "@/core/api/errors";
import { MAX_PHOTO_MEGAPIXELS, PHOTO_SIDE_PX, SMALL_PHOTO_SIDE_PX } from "@/core/api/photos";
import { t } from "@/core/i18n";
import { MINUTE_MS } from "@/core/time";
import { packageFile } from "../../packageFiles";
import { runProgram } from "../../runProgram";
import { shrunkTo } from "./shrinking";

// sharp would also draw an SVG, whose cost no limit on bytes or pixels bounds.
const RASTER_TYPES = ["jpg", "png", "apng", "webp", "avif", "gif"];
/** Even a picture that is read a few rows at a time holds those rows whole. */
const MAX_SIDE_PX = 20_000;
/** Up to this share of its limit, as with any JPEG that the app sends, a picture is light. */
const LIGHT_SHARE = 1 / 16;
const SHRINK_PROGRAM = packageFile("dist/shrinkProgram.js");

interface CleanPhoto {
  image: Buffer;
  small: Buffer;
}

function refuseUnreadable(): never {
  throw new Refusal("invalid", t("That file is not a whole JPEG, PNG, WebP, AVIF or GIF picture."));
}

/** A camera's JPEG is shrunk as it is read. What must be decoded whole may take about 250 MB. */
function maxMegapixels({ format, isProgressive, depth }: Metadata): number {
  if ((format === "jpeg" || format === "png") && !isProgressive) return MAX_PHOTO_MEGAPIXELS;
  if (format === "jpeg") return 25;
  return depth === "uchar" ? 13 : 6;
}

function shareOfLimit(header: Metadata): number {
  return (header.width * header.height) / (maxMegapixels(header) * 1_000_000);
}

function refuseOversized(header: Metadata): void {
  const megapixels = maxMegapixels(header);
  if (shareOfLimit(header) > 1) {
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

/** The C allocator would keep much of what a large picture takes, once for each of Node's threads. */
async function shrunkInOwnProcess(sidePx: number, picture: Buffer): Promise<Buffer> {
  const shrunk = await runProgram([SHRINK_PROGRAM, String(sidePx)], picture, MINUTE_MS);
  return shrunk.length > 0 ? shrunk : refuseUnreadable();
}

export function smallCopyOf(image: Uint8Array): Promise<Buffer> {
  return shrunkTo(SMALL_PHOTO_SIDE_PX, image);
}

export async function cleanPhoto(upload: Buffer): Promise<CleanPhoto> {
  const type = await fileTypeFromBuffer(upload).catch(refuseUnreadable);
  if (!type || !RASTER_TYPES.includes(type.ext)) refuseUnreadable();
  const header = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  refuseOversized(header);
  const image =
    shareOfLimit(header) > LIGHT_SHARE
      ? await shrunkInOwnProcess(PHOTO_SIDE_PX, upload)
      : await shrunkTo(PHOTO_SIDE_PX, upload).catch(refuseUnreadable);
  return { image, small: await smallCopyOf(image) };
}
