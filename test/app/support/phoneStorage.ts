import { setImmediate } from "node:timers/promises";
import { deviceStorage } from "@/lib/storage/deviceStorage";

/** What the app has stored under the keys that match, as one text. */
export async function storedOnPhone(keys: RegExp) {
  await setImmediate();
  return [...(await deviceStorage.read(""))].filter(([key]) => keys.test(key)).join("\n");
}
