import { array, assert, asyncProperty, constantFrom, integer, record, string } from "fast-check";
import { createCheckIn } from "@/entities/CheckIn";
import { createTestServices, createUnlockedServices, TEST_PIN } from "../fakes/testServices";
import { PROPERTY_OPTIONS } from "../fixtures/propertyOptions";

// With three ids, most saves are edits.
const anyOperation = record({
  type: constantFrom("save", "save", "delete", "changePin"),
  id: constantFrom("a", "b", "c"),
  mood: integer({ min: 1, max: 10 }),
  note: string({ unit: "grapheme" }),
  pin: integer({ min: 1_000, max: 99_999_999 }).map(String),
});

function applyToServices({ repositories, access }, { type, id, mood, note, pin }) {
  if (type === "save") return repositories.checkIns.saveRecord(createCheckIn({ id, date: "2026-03-18", mood, note }));
  if (type === "delete") return repositories.checkIns.deleteRecord(id);
  return access.changePin({ newPin: pin, onProgress: () => {} });
}

function applyToModel(model, { type, id, mood, note, pin }) {
  if (type === "save") model.checkIns[id] = { mood, note };
  if (type === "delete") delete model.checkIns[id];
  if (type === "changePin") model.pin = pin;
}

test("any sequence of overlapping saves, edits, deletes and PIN changes matches a plain model", async () => {
  const property = asyncProperty(array(anyOperation, { maxLength: 20, size: "max" }), async (operations) => {
    const services = await createUnlockedServices();
    const model = { pin: TEST_PIN, checkIns: {} };
    operations.forEach((operation) => applyToModel(model, operation));
    await Promise.all(operations.map((operation) => applyToServices(services, operation)));

    const { access, repositories } = await createTestServices({ sqlite: services.sqlite });
    await access.unlockDiary(model.pin);
    const checkIns = await repositories.checkIns.listByDate("2026-03-18");
    expect(Object.fromEntries(checkIns.map(({ id, mood, note }) => [id, { mood, note }]))).toEqual(model.checkIns);
  });
  await assert(property, PROPERTY_OPTIONS);
});
