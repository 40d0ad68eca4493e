import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

/** Not `randomUUID`, which a browser withholds from a plain-HTTP address on the local network. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
