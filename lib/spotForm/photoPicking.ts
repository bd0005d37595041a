import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from "expo-image-picker";
import { PHOTO_SIDE_PX } from "@/core/api/photos";

export type PhotoSource = "camera" | "library";

const JPEG_QUALITY = 0.7;

/** Empty when the user backs out, and null when they deny the camera. The library needs no permission. */
export async function pickPhotos(
  source: PhotoSource,
  room: number,
): Promise<ImagePickerAsset[] | null> {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return null;
  const { assets } = await (source === "camera"
    ? launchCameraAsync()
    : launchImageLibraryAsync({ allowsMultipleSelection: room > 1, selectionLimit: room }));
  return assets ?? [];
}

/** Makes a JPEG small enough for a weak signal, whatever format the phone keeps, and returns its uri. */
export async function shrinkPhoto({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE_PX) {
    context.resize(width >= height ? { width: PHOTO_SIDE_PX } : { height: PHOTO_SIDE_PX });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return saved.uri;
}
