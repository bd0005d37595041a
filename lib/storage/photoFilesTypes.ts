export type PhotoFolder = "outbox" | "drafts";

/** One account's photos in one folder, where the system never clears them. */
export interface PhotoFiles {
  keep(id: string, sourceUri: string): Promise<void>;
  /** Null once the file is gone. */
  read(id: string): Promise<Uint8Array | null>;
  uriOf(id: string): Promise<string>;
  remove(id: string): Promise<void>;
  removeAll(): Promise<void>;
}
