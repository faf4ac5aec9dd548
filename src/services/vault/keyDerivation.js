import { fromByteArray, toByteArray } from "base64-js";
import { createCipher } from "./cipher";

const PBKDF2_ITERATION_COUNT = 100_000;
const KEY_BIT_LENGTH = 256;
const SALT_BYTE_LENGTH = 16;

export function generateSalt(crypto) {
  return fromByteArray(crypto.getRandomValues(new Uint8Array(SALT_BYTE_LENGTH)));
}

// Returns the cipher for the key derived from pin and pinSalt, and pinCheck, the SHA-256 hash of that key.
export async function derivePbkdf2Key(crypto, pin, pinSalt) {
  const pinKey = await crypto.subtle.importKey("raw", new TextEncoder().encode(pin), { name: "PBKDF2" }, false, ["deriveBits"]);
  const algorithm = { name: "PBKDF2", hash: "SHA-256", salt: toByteArray(pinSalt), iterations: PBKDF2_ITERATION_COUNT };
  const keyBytes = await crypto.subtle.deriveBits(algorithm, pinKey, KEY_BIT_LENGTH);
  const keyHash = await crypto.subtle.digest("SHA-256", keyBytes);
  return { cipher: await createCipher(crypto, keyBytes), pinCheck: fromByteArray(new Uint8Array(keyHash)) };
}
