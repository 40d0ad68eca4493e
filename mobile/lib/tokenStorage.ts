import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

import { TOKEN_KEY } from "@/constants/storageKeys";

// Readable by a background sync on a locked phone, and never copied to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function loadToken(): Promise<string | null> {
  return (await getItemAsync(TOKEN_KEY, OPTIONS)) ?? null;
}

export function storeToken(token: string | null): Promise<void> {
  return token === null
    ? deleteItemAsync(TOKEN_KEY, OPTIONS)
    : setItemAsync(TOKEN_KEY, token, OPTIONS);
}
