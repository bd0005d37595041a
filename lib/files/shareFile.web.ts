import { safeFileName, type SharedFile } from "./sharedFile";

/** A browser downloads the file. */
export async function shareFile({ name, mediaType, content }: SharedFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mediaType }));
  link.download = safeFileName(name);
  link.click();
  URL.revokeObjectURL(link.href);
}
