import { createRepositories } from "@/services/database/repositories";
import { derivePbkdf2Key } from "@/services/vault/keyDerivation";
import { createUnlockedServices } from "../fakes/testServices";
import { SAMPLE_RECORDS, saveSampleRecords } from "../fixtures/sampleRecords";

const ENCRYPTED_FIELDS = Object.values(createRepositories({})).flatMap(({ table }) =>
  Object.keys(table.fields)
    .filter((fieldName) => table.fields[fieldName].isEncrypted)
    .map((fieldName) => [table.name, fieldName]),
);
let services;

function readCiphertext(tableName, fieldName, id = SAMPLE_RECORDS[tableName].id) {
  return services.sqlite.selectRows(`SELECT ${fieldName}Enc AS ciphertext FROM ${tableName} WHERE id = ?`, [id])[0].ciphertext;
}

// Returns the sample record as it reads after the replacement.
function replaceCiphertext(tableName, fieldName, ciphertext) {
  const { id } = SAMPLE_RECORDS[tableName];
  services.sqlite.selectRows(`UPDATE ${tableName} SET ${fieldName}Enc = ? WHERE id = ?`, [ciphertext, id]);
  return services.repositories[tableName].findRecord(id);
}

beforeAll(async () => {
  services = await createUnlockedServices({ deriveKey: derivePbkdf2Key });
});

beforeEach(() => saveSampleRecords(services));

describe.each(ENCRYPTED_FIELDS)("%s.%s", (tableName, fieldName) => {
  const expectedRecord = { ...SAMPLE_RECORDS[tableName], [fieldName]: expect.anything(), unreadableFields: [fieldName] };

  test("a flipped bit makes only this field unreadable", async () => {
    const bytes = Buffer.from(readCiphertext(tableName, fieldName), "base64");
    bytes[14] ^= 1;
    expect(await replaceCiphertext(tableName, fieldName, bytes.toString("base64"))).toMatchObject(expectedRecord);
  });

  test.each([0, 9, 32])("truncation to %i characters makes only this field unreadable", async (length) => {
    expect(await replaceCiphertext(tableName, fieldName, readCiphertext(tableName, fieldName).slice(0, length))).toMatchObject(expectedRecord);
  });

  test("another record's ciphertext makes only this field unreadable", async () => {
    await services.repositories[tableName].saveRecord({ ...SAMPLE_RECORDS[tableName], id: "other" });
    expect(await replaceCiphertext(tableName, fieldName, readCiphertext(tableName, fieldName, "other"))).toMatchObject(expectedRecord);
  });
});

test("the ciphertext of another field of the same record is unreadable", async () => {
  const entry = await replaceCiphertext("journalEntries", "body", readCiphertext("journalEntries", "title"));
  expect(entry.unreadableFields).toEqual(["body"]);
});

test("saving a record keeps the ciphertext of an unreadable field that was left empty", async () => {
  const checkIn = await replaceCiphertext("checkIns", "note", "AAAA");
  await services.repositories.checkIns.saveRecord({ ...checkIn, mood: 9 });
  expect(readCiphertext("checkIns", "note")).toBe("AAAA");
});

test("new text replaces an unreadable field", async () => {
  const checkIn = await replaceCiphertext("checkIns", "note", "AAAA");
  await services.repositories.checkIns.saveRecord({ ...checkIn, note: "New text" });
  expect(await services.repositories.checkIns.findRecord(checkIn.id)).toMatchObject({ note: "New text", unreadableFields: [] });
});
