import { createStore, get, promisifyRequest, update, type UseStore } from "idb-keyval";
import { deviceLocks } from "./deviceLocks";
import type { Change, DeviceStorage } from "./deviceStorageTypes";

const database = createStore("plumward", "entries");
const otherTabs = new BroadcastChannel("plumward.storage");

async function writeTo(target: UseStore, changes: Change[]): Promise<void> {
  await target("readwrite", (entries) => {
    for (const [key, text] of changes) {
      if (text === null) entries.delete(key);
      else entries.put(text, key);
    }
    return promisifyRequest(entries.transaction);
  });
  noteWritten(changes.map(([key]) => key));
}

function noteWritten(keys: string[]): void {
  // What a closed page left for these keys is now out of date.
  for (const key of keys) localStorage.removeItem(key);
  otherTabs.postMessage(keys);
}

/**
 * localStorage holds only 5 MB and has no transactions. Release 1.0.0 used it, and a closing page
 * still does, since it cannot wait for IndexedDB. An empty text there stands for a removal.
 */
function moveFromLocalStorage(): Promise<void> {
  const keys = Object.keys(localStorage).filter((key) => key.startsWith("plumward."));
  return writeTo(
    database,
    keys.map((key) => [key, localStorage.getItem(key) || null]),
  );
}

let moving: Promise<void> | undefined;

const store: UseStore = async (mode, work) => {
  await (moving ??= deviceLocks.withLock("moving", moveFromLocalStorage));
  return database(mode, work);
};

// Browsers give `locks` and `storage` only to pages served by HTTPS or from this computer.
export const deviceStorage: DeviceStorage = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  read: (prefix) =>
    store("readonly", async (entries) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [keys, texts] = await Promise.all([
        promisifyRequest(entries.getAllKeys(range)),
        promisifyRequest<string[]>(entries.getAll(range)),
      ]);
      return new Map(keys.map((key, index) => [String(key), texts[index]]));
    }),
  write: (changes) => writeTo(store, changes),
  async update(key, change) {
    await update<string>(key, (text) => change(text ?? null), store);
    noteWritten([key]);
  },
  onWriteElsewhere(listener) {
    const onMessage = ({ data }: MessageEvent<string[]>): void => listener(data);
    otherTabs.addEventListener("message", onMessage);
    return () => otherTabs.removeEventListener("message", onMessage);
  },
  rescueOnClose(unsaved) {
    addEventListener("pagehide", () => {
      for (const [key, text] of unsaved()) localStorage.setItem(key, text ?? "");
    });
  },
  protect() {
    if (isSecureContext) void navigator.storage.persist();
  },
};
