/// <reference lib="dom" />
import type { Page } from "@playwright/test";

/** What the web app has stored under the keys that start with `prefix`, as one text. */
export function storedInBrowser(page: Page, prefix = ""): Promise<string> {
  return page.evaluate(
    (start) =>
      new Promise<string>((resolve) => {
        const opening = indexedDB.open("plumward");
        // Only the app may create its database.
        opening.onupgradeneeded = () => opening.transaction?.abort();
        opening.onerror = () => resolve("");
        opening.onsuccess = () => {
          const entries = opening.result.transaction("entries").objectStore("entries");
          const range = IDBKeyRange.bound(start, `${start}\uffff`);
          const [keys, texts] = [entries.getAllKeys(range), entries.getAll(range)];
          texts.onsuccess = () => resolve([...keys.result, ...texts.result].join(" "));
          opening.result.close();
        };
      }),
    prefix,
  );
}
