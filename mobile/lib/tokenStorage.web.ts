import { TOKEN_KEY } from "@/constants/storageKeys";

// A browser has no keychain. This keeps the token apart from the data that a backup reads.
export async function loadToken(): Promise<string | null> {
  return localStorage.getItem(TOKEN_KEY);
}

export async function storeToken(token: string | null): Promise<void> {
  if (token === null) localStorage.removeItem(TOKEN_KEY);
  else localStorage.setItem(TOKEN_KEY, token);
}
