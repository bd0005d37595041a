import { deviceStorage } from "@/lib/storage/deviceStorage";
import { storedStateSaved } from "@/lib/storage/storedState";

/** What the app has stored under the keys that match, as one text. */
export async function storedOnPhone(keys: RegExp) {
  await storedStateSaved();
  return [...(await deviceStorage.read(""))].filter(([key]) => keys.test(key)).join("\n");
}
