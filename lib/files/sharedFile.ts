export interface SharedFile {
  /** With its extension. It may hold a user's text. */
  name: string;
  mediaType: string;
  content: string | Uint8Array;
}

/** Leaves out what a file system or a file URL would read as more than a name. */
export function safeFileName(name: string): string {
  return name
    .replace(/[^\p{L}\p{M}\p{N}._]+/gu, "-")
    .replace(/^[.-]+(?=\.\w+$)/, "plumward")
    .replace(/^[.-]+/, "");
}
