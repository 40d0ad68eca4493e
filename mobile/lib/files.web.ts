import { MINUTE_MS } from "@rivalry/core/time";
import { getDocumentAsync } from "expo-document-picker";

import type { FileFiller, PickedFile } from "./fileAccess";

/** A download. The pieces are kept as blobs, which the browser holds outside the page's memory. */
export async function offerFile(name: string, fill: FileFiller): Promise<void> {
  const pieces: Blob[] = [];
  await fill((text) => pieces.push(new Blob([text])));
  const href = URL.createObjectURL(new Blob(pieces, { type: "application/octet-stream" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}

/** A download leaves no copy with the app. */
export function forgetOfferedFiles(): void {}

export async function pickFile(): Promise<PickedFile | null> {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  const file = picked?.file;
  if (!file) return null;
  return {
    size: file.size,
    read: async (start, length) =>
      new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    close: () => URL.revokeObjectURL(picked.uri),
  };
}
