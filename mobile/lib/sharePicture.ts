import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { outbox } from "./files";

/** Offers a PNG in the share sheet. The next picture of that name replaces its file. */
export async function sharePicture(fileName: string, base64: string): Promise<void> {
  const file = new File(outbox(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(base64, { encoding: "base64" });
  await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
}
