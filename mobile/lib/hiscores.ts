import {
  HISCORES_TIMEOUT_MS,
  HISCORES_USER_AGENT,
  OFFICIAL_HISCORES_URL,
  createHttpSource,
  type HttpReply,
} from "@rivalry/core/hiscores";
import axios from "axios";
import { Platform } from "react-native";

// The hiscores allow no cross-origin calls, so a browser goes through the relay that served it.
const IS_RELAYED = Platform.OS === "web";

async function get(url: string): Promise<HttpReply> {
  const { status, data, headers } = await axios.get<string>(url, {
    timeout: HISCORES_TIMEOUT_MS,
    responseType: "text",
    validateStatus: () => true,
    // React Native would otherwise keep the cookies that the service sets.
    withCredentials: false,
    // A reply from the phone's own HTTP cache would pass for a fresh reading.
    headers: IS_RELAYED
      ? {}
      : { "User-Agent": HISCORES_USER_AGENT, "Cache-Control": "no-cache, no-store" },
  });
  return { status, body: data, retryAfter: headers["retry-after"] ?? null };
}

export const hiscores = createHttpSource({
  baseUrl: IS_RELAYED ? "/hiscores" : process.env.EXPO_PUBLIC_HISCORES_URL || OFFICIAL_HISCORES_URL,
  get,
  now: () => Date.now(),
});
