import { getDocumentAsync } from "expo-document-picker";
import { pickedBytes } from "./pickedBytes";

export interface PickedFile {
  name: string;
  size: number | undefined;
  read: () => Promise<Uint8Array>;
}

/** Of any type, since phones know none for GPX or GeoJSON and would grey those files out. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  return asset && { name: asset.name, size: asset.size, read: () => pickedBytes(asset) };
}
