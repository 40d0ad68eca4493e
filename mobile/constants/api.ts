import Constants from "expo-constants";
import { Platform } from "react-native";

const DEV_SERVER_PORT = 8080;

/** Our server's address. Null turns the shared features off, and nothing else. */
export function serverUrl(): string | null {
  const configured = process.env.EXPO_PUBLIC_API_URL?.trim() || null;
  if (__DEV__) return configured ?? besideMetro();
  if (Platform.OS === "web") return location.origin;
  // A release never sends a token in the clear.
  return configured?.startsWith("https://") ? configured : null;
}

/** In development the server runs on the computer that serves the code. */
function besideMetro(): string | null {
  const metro = Platform.OS === "web" ? location.host : Constants.expoConfig?.hostUri;
  return metro ? `http://${metro.replace(/:\d+$/, "")}:${DEV_SERVER_PORT}` : null;
}

/** Where the sign-in provider sends the user back to. Register it with the provider. */
export const PROVIDER_RETURN_PATH = "provider-return";
