import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Offers a PNG in the share sheet. The next picture of that name replaces its file. */
export async function sharePicture(fileName: string, base64: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(base64, { encoding: "base64" });
  await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
}
