import AsyncStorage from "@react-native-async-storage/async-storage";
import type { DeviceStorage } from "./deviceStorageTypes";
import { localLocks } from "./localLocks";

function withText(entries: readonly (readonly [string, string | null])[]): [string, string][] {
  return entries.flatMap(([key, text]) => (text === null ? [] : [[key, text]]));
}

// On Android, AsyncStorage refuses an empty list and reads back no value over 2 MB.
export const deviceStorage: DeviceStorage = {
  get: (key) => AsyncStorage.getItem(key),
  async read(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    return new Map(keys.length > 0 ? withText(await AsyncStorage.multiGet(keys)) : []);
  },
  write: (changes) =>
    localLocks.withLock("writing", async () => {
      const written = withText(changes);
      const removed = changes.filter(([, text]) => text === null).map(([key]) => key);
      if (written.length > 0) await AsyncStorage.multiSet(written);
      if (removed.length > 0) await AsyncStorage.multiRemove(removed);
    }),
  update: (key, change) =>
    localLocks.withLock("writing", async () =>
      AsyncStorage.setItem(key, change(await AsyncStorage.getItem(key))),
    ),
  // A phone runs the app once, never reloads it, and never clears its data.
  onWriteElsewhere: () => () => {},
  rescueOnClose() {},
  protect() {},
};
