// Holds the only reference to the cipher, and so to the key, while the diary is unlocked.
export function createKeyStore() {
  let currentCipher = null;

  return {
    getCipher() {
      if (currentCipher === null) throw new Error("No cipher is available: the diary is locked");
      return currentCipher;
    },
    setCipher(cipher) {
      currentCipher = cipher;
    },
    clearCipher() {
      currentCipher = null;
    },
  };
}
