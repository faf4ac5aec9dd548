import { fromByteArray, toByteArray } from "base64-js";

const NONCE_BYTE_LENGTH = 12;
const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

// AES-256-GCM. A ciphertext is base64(nonce + encrypted bytes + 16-byte tag). crypto is a WebCrypto implementation.
export async function createCipher(crypto, keyBytes) {
  const key = await crypto.subtle.importKey("raw", keyBytes, { name: "AES-GCM" }, false, ["encrypt", "decrypt"]);

  function createAlgorithm(nonce, associatedData) {
    return { name: "AES-GCM", iv: nonce, additionalData: textEncoder.encode(associatedData) };
  }

  async function encryptText(plaintext, associatedData) {
    const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_LENGTH));
    const encrypted = await crypto.subtle.encrypt(createAlgorithm(nonce, associatedData), key, textEncoder.encode(plaintext));
    const bytes = new Uint8Array(NONCE_BYTE_LENGTH + encrypted.byteLength);
    bytes.set(nonce);
    bytes.set(new Uint8Array(encrypted), NONCE_BYTE_LENGTH);
    return fromByteArray(bytes);
  }

  async function decryptText(ciphertext, associatedData) {
    const bytes = toByteArray(ciphertext);
    const algorithm = createAlgorithm(bytes.slice(0, NONCE_BYTE_LENGTH), associatedData);
    return textDecoder.decode(await crypto.subtle.decrypt(algorithm, key, bytes.slice(NONCE_BYTE_LENGTH)));
  }

  return { encryptText, decryptText };
}
