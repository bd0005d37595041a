/** A key with its new text, or with null to remove it. */
export type Change = [key: string, text: string | null];

/** Text that outlives the app. A browser's tabs all share it. */
export interface DeviceStorage {
  get(key: string): Promise<string | null>;
  /** Every entry whose key starts with `prefix`. */
  read(prefix: string): Promise<Map<string, string>>;
  write(changes: Change[]): Promise<void>;
  /** No other update, of any tab, comes between the reading and the writing. */
  update(key: string, change: (text: string | null) => string): Promise<void>;
  /** Tells which keys another tab has written. Returns a stop. */
  onWriteElsewhere(listener: (keys: string[]) => void): () => void;
  /** As a page closes or reloads, keeps the changes that `unsaved` says are still on their way. */
  rescueOnClose(unsaved: () => Change[]): void;
  /** Asks that nothing be cleared when space runs low. */
  protect(): void;
}
