import type { Endpoint, InputOf, ResponseOf } from "@/core/api/endpoint";

/** The part of AsyncStorage that the outbox uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly [string, string | null][]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** One account's queued photos, where the system never clears them. */
export interface PhotoFiles {
  keep(id: string, sourceUri: string): Promise<void>;
  /** Null once the file is gone. */
  read(id: string): Promise<Uint8Array | null>;
  uriOf(id: string): Promise<string>;
  remove(id: string): Promise<void>;
  removeAll(): Promise<void>;
}

export interface Device {
  accountId: string;
  storage: KeyValueStorage;
  photoFiles: PhotoFiles;
}

/** Calls the server as whoever is signed in at that moment. */
export type Transport = <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
) => Promise<ResponseOf<E>>;

export interface Clock {
  nowMs(): number;
  /** Returns a cancel. */
  after(delayMs: number, run: () => void): () => void;
}

export const systemClock: Clock = {
  nowMs: () => Date.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};
