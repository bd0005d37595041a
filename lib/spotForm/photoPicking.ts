import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from "expo-image-picker";
import { PHOTO_SIDE_PX } from "@/core/api/photos";
import { pickFromLibrary } from "./photoLibrary";

export type PhotoSource = "camera" | "library";

const QUALITY = 0.7;
const MAY_BE_TRANSPARENT = /png|webp|gif|avif|svg/;

/** Empty when the user backs out, and null when they deny the camera. */
export async function pickPhotos(
  source: PhotoSource,
  room: number,
): Promise<ImagePickerAsset[] | null> {
  if (source === "library") return pickFromLibrary(room);
  if (!(await requestCameraPermissionsAsync()).granted) return null;
  return (await launchCameraAsync()).assets ?? [];
}

/** What was picked while Android had ended the app, to make room for its camera or library. */
export async function photosPickedMeanwhile(): Promise<ImagePickerAsset[]> {
  const result = await getPendingResultAsync();
  return (result && "assets" in result && result.assets) || [];
}

/** Makes a picture small enough for a weak signal, whatever format the phone keeps, and returns its uri. */
export async function shrinkPhoto({
  uri,
  width,
  height,
  mimeType,
}: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE_PX) {
    context.resize(width >= height ? { width: PHOTO_SIDE_PX } : { height: PHOTO_SIDE_PX });
  }
  const image = await context.renderAsync();
  // As a JPEG, what is transparent would turn black. The server lays it on white.
  const format = MAY_BE_TRANSPARENT.test(mimeType ?? "") ? SaveFormat.WEBP : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: QUALITY });
  context.release();
  image.release();
  return saved.uri;
}
