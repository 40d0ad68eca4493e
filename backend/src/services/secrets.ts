import { createHmac, createSecretKey, randomBytes } from "node:crypto";

/** The first part says what is hashed, so that a hash of one kind never stands for another. */
export type KeyedHash = (...parts: string[]) => string;

export function keyedHash(secret: string): KeyedHash {
  const key = createSecretKey(secret, "utf8");
  return (...parts) => createHmac("sha256", key).update(JSON.stringify(parts)).digest("base64url");
}

/** 16 bytes make 22 characters that are safe in a URL. */
export function randomText(bytes: number): string {
  return randomBytes(bytes).toString("base64url");
}
