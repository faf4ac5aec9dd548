// A fast fake of derivePbkdf2Key. Its ciphertext is base64 JSON that decodes only with the same pin, pinSalt and associatedData.
export async function deriveReversibleKey(_crypto, pin, pinSalt) {
  const keyId = `${pin}:${pinSalt}`;
  const cipher = {
    async encryptText(plaintext, associatedData) {
      return Buffer.from(JSON.stringify({ keyId, associatedData, plaintext })).toString("base64");
    },
    async decryptText(ciphertext, associatedData) {
      const payload = JSON.parse(Buffer.from(ciphertext, "base64").toString());
      if (payload.keyId !== keyId || payload.associatedData !== associatedData) throw new Error("keyId or associatedData does not match");
      return payload.plaintext;
    },
  };
  return { cipher, pinCheck: Buffer.from(keyId).toString("base64") };
}
