import { selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

export function hapticTick(): void {
  // In a browser the library buzzes the whole phone, which is too much for a tap.
  if (Platform.OS !== "web") selectionAsync().catch(() => undefined);
}
