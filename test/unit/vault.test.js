import { assert, asyncProperty, integer, oneof, string } from "fast-check";
import { createDecipheriv, createHash, pbkdf2Sync, webcrypto } from "node:crypto";
import { createCheckIn } from "@/entities/CheckIn";
import { derivePbkdf2Key, generateSalt } from "@/services/vault/keyDerivation";
import { createUnlockedServices } from "../fakes/testServices";
import { PROPERTY_OPTIONS } from "../fixtures/propertyOptions";

const PIN = "0042";
const PIN_SALT = "AAECAwQFBgcICQoLDA0ODw==";
const expectedKey = pbkdf2Sync(PIN, Buffer.from(PIN_SALT, "base64"), 100_000, 32, "sha256");
let derivedKey;

beforeAll(async () => {
  derivedKey = await derivePbkdf2Key(webcrypto, PIN, PIN_SALT);
});

test("a salt has 16 bytes", () => {
  expect(Buffer.from(generateSalt(webcrypto), "base64")).toHaveLength(16);
});

test("pinCheck is the SHA-256 hash of the PBKDF2 key", () => {
  expect(derivedKey.pinCheck).toBe(createHash("sha256").update(expectedKey).digest("base64"));
});

test("a ciphertext is the base64 of the nonce, the AES-256-GCM output and the tag", async () => {
  const bytes = Buffer.from(await derivedKey.cipher.encryptText("Été", "id:note"), "base64");
  const decipher = createDecipheriv("aes-256-gcm", expectedKey, bytes.subarray(0, 12)).setAAD(Buffer.from("id:note")).setAuthTag(bytes.subarray(-16));
  expect(Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]).toString()).toBe("Été");
});

test("encrypting the same text twice gives different ciphertexts", async () => {
  const { encryptText } = derivedKey.cipher;
  expect(await encryptText("text", "id:note")).not.toBe(await encryptText("text", "id:note"));
});

test("any text is read back unchanged, lone surrogates included", async () => {
  const { checkIns } = (await createUnlockedServices({ deriveKey: derivePbkdf2Key })).repositories;
  const codeUnit = integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
  const anyText = oneof(string({ unit: codeUnit }), string({ unit: "grapheme" }), string());
  const property = asyncProperty(anyText, async (note) => {
    await checkIns.saveRecord(createCheckIn({ id: "id", date: "2026-03-18", mood: 5, note }));
    expect((await checkIns.findRecord("id")).note).toBe(note);
  });
  await assert(property, { ...PROPERTY_OPTIONS, examples: [["\uFEFFtext"], ["\0"], [" \r\n"], ["\uD83D"]] });
});
