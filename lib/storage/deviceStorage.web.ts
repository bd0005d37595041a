import { createStore, get, promisifyRequest, setMany, update, type UseStore } from "idb-keyval";
import { deviceLocks } from "./deviceLocks";
import type { DeviceStorage } from "./deviceStorageTypes";

const database = createStore("plumward", "entries");
const otherTabs = new BroadcastChannel("plumward.storage");

/** Release 1.0.0 used localStorage, which holds only 5 MB and has no transactions. */
async function moveFromLocalStorage(): Promise<void> {
  const entries = Object.entries(localStorage).filter(([key]) => key.startsWith("plumward."));
  await setMany(entries, database);
  for (const [key] of entries) localStorage.removeItem(key);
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
  async write(changes) {
    await store("readwrite", (entries) => {
      for (const [key, text] of changes) {
        if (text === null) entries.delete(key);
        else entries.put(text, key);
      }
      return promisifyRequest(entries.transaction);
    });
    otherTabs.postMessage(changes.map(([key]) => key));
  },
  async update(key, change) {
    await update<string>(key, (text) => change(text ?? null), store);
    otherTabs.postMessage([key]);
  },
  onWriteElsewhere(listener) {
    const onMessage = ({ data }: MessageEvent<string[]>): void => listener(data);
    otherTabs.addEventListener("message", onMessage);
    return () => otherTabs.removeEventListener("message", onMessage);
  },
  protect() {
    if (isSecureContext) void navigator.storage.persist();
  },
};
