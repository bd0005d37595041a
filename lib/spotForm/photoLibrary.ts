import { launchImageLibraryAsync, type ImagePickerAsset } from "expo-image-picker";

/** Empty when the user backs out. It needs no permission. */
export async function pickFromLibrary(room: number): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: room > 1,
    selectionLimit: room,
  });
  return assets ?? [];
}
