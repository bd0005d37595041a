import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { safeFileName, type SharedFile } from "./sharedFile";

/** Offers a file through the share sheet. It stays in the cache, as the chosen app may read it late. */
export async function shareFile({ name, mediaType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, safeFileName(name));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name });
}
