import { spawnSync } from "node:child_process";

const REJECTED_STATEMENTS = [
  ['import "../../../dev/replaceDiary";', "import/no-restricted-paths"],
  ['import "../../../test/fakes/testServices";', "import/no-restricted-paths"],
  ['import "@/scenes/lock/LockScreen";', "import/no-restricted-paths"],
  ['import "@/navigation/screens";', "import/no-restricted-paths"],
  ["[].toSorted();", "no-restricted-properties"],
  ["Object.groupBy([], String);", "no-restricted-properties"],
  ["new Intl.Segmenter();", "no-restricted-properties"],
  ["new Intl.PluralRules();", "no-restricted-properties"],
  ['new Intl.NumberFormat("en", { signDisplay: "always" });', "no-restricted-syntax"],
  ['console.log("text");', "no-console"],
  ['fetch("/");', "no-restricted-globals"],
];
let lintMessages;

beforeAll(() => {
  const input = REJECTED_STATEMENTS.map(([statement]) => statement).join("\n");
  const commandArguments = ["node_modules/eslint/bin/eslint.js", "--format=json", "--stdin", "--stdin-filename=src/scenes/home/Example.js"];
  const { stdout } = spawnSync(process.execPath, commandArguments, { input, encoding: "utf8" });
  lintMessages = JSON.parse(stdout)[0].messages;
});

test.each(REJECTED_STATEMENTS)("lint rejects %s in a scene", (statement, ruleId) => {
  const line = REJECTED_STATEMENTS.findIndex(([other]) => other === statement) + 1;
  expect(lintMessages).toContainEqual(expect.objectContaining({ line, ruleId }));
});
