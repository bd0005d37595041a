import type { DocumentPickerAsset } from "expo-document-picker";

export async function pickedBytes({ file }: DocumentPickerAsset): Promise<Uint8Array> {
  return new Uint8Array(await file!.arrayBuffer());
}
