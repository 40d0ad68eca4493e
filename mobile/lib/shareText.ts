import { Share } from "react-native";

export type ShareResult = "offered" | "copied";

/** React Native's own sheet, because expo-sharing takes only files. */
export async function shareText(message: string): Promise<ShareResult> {
  await Share.share({ message });
  return "offered";
}
