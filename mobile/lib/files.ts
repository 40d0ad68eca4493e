import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { isExpoGo } from "./expoGo";
import type { FileFiller, PickedFile } from "./fileAccess";

// The type decides which apps the share sheet offers.
const CSV = { mimeType: "text/csv", UTI: "public.comma-separated-values-text" };
const ANY_DATA = { mimeType: "application/octet-stream", UTI: "public.data" };

/** Writes a file and offers it in the share sheet. */
export async function offerFile(name: string, fill: FileFiller): Promise<void> {
  // The receiving app may read it after the sheet has closed, so it stays until the next one.
  forgetOfferedFiles();
  const file = new File(outbox(), name);
  file.create({ intermediates: true });
  try {
    await fill((text) => file.write(text, { append: true }));
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, name.endsWith(".csv") ? CSV : ANY_DATA);
}

export function forgetOfferedFiles(): void {
  if (outbox().exists) outbox().delete();
}

/** Null where the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  const copy = await pickCopy();
  if (!copy) return null;

  const handle = copy.open(FileMode.ReadOnly);
  return {
    size: copy.size,
    async read(start, length) {
      handle.offset = start;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      copy.delete();
    },
  };
}

/** A copy of our own can be read in any order, which a file in a cloud drive cannot. */
async function pickCopy(): Promise<File | null> {
  // Expo Go on Android does not let a project read the folder that the picker copies to.
  const copyToCacheDirectory = !(Platform.OS === "android" && isExpoGo());
  const [picked] = (await getDocumentAsync({ copyToCacheDirectory })).assets ?? [];
  if (!picked) return null;
  if (copyToCacheDirectory) return new File(picked.uri);

  const copy = new File(Paths.cache, "picked");
  await new File(picked.uri).copy(copy, { overwrite: true });
  return copy;
}

/** Where files wait for the app that they are shared with. "Delete all my data" empties it. */
export function outbox(): Directory {
  return new Directory(Paths.cache, "offered");
}
