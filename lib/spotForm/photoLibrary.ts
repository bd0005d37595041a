import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from "expo-image-picker";

/** Empty when the user backs out. It needs no permission. */
export async function pickFromLibrary(room: number): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: room > 1,
    selectionLimit: room,
    // An iPhone would hand over 10-bit HEIC, which the manipulator cannot draw.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets ?? [];
}
