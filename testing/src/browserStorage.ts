import type { Page } from "@playwright/test";

import type { Entry } from "@/lib/keyValueStore";

const ENTRIES_PER_CALL = 400;

/** Runs in the browser, so it refers to nothing outside itself. The names are idb-keyval's defaults. */
export const WRITE_ENTRIES = `(entries) => new Promise((resolve, reject) => {
  const opening = indexedDB.open("keyval-store");
  opening.onupgradeneeded = () => opening.result.createObjectStore("keyval");
  opening.onerror = () => reject(opening.error);
  opening.onsuccess = () => {
    const writing = opening.result.transaction("keyval", "readwrite");
    for (const [key, value] of entries) writing.objectStore("keyval").put(value, key);
    writing.oncomplete = () => resolve(opening.result.close());
    writing.onabort = () => reject(writing.error);
  };
})`;

/** Fills the storage of the app at `url` before the app is opened. */
export async function fillBrowserStorage(
  page: Page,
  url: string,
  entries: readonly Entry[],
): Promise<void> {
  await page.goto(`${url}/health/live`);
  for (let start = 0; start < entries.length; start += ENTRIES_PER_CALL) {
    await page.evaluate(
      `(${WRITE_ENTRIES})(${JSON.stringify(entries.slice(start, start + ENTRIES_PER_CALL))})`,
    );
  }
}
