// Reads the output of `npm run export:phone`, so it runs with node:test instead of the Jest suite.
const assert = require("node:assert/strict");
const { readFileSync, statSync } = require("node:fs");
const path = require("node:path");
const { test } = require("node:test");

const EXPORT_DIRECTORY = path.join(__dirname, "../../dist");
const MAX_BUNDLE_BYTE_COUNT = 6_500_000;

function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), "utf8"));
}

for (const platform of ["android", "ios"]) {
  const bundlePath = readExportedJson("metadata.json").fileMetadata[platform].bundle;

  // Source maps omit JSON modules. The import/no-restricted-paths lint rule covers those.
  test(`the ${platform} bundle has no module from dev/ or test/`, () => {
    const { sources: modulePaths } = readExportedJson(`${bundlePath}.map`);
    assert.ok(modulePaths.includes("/App.js"), "modulePaths lacks /App.js: the source map's paths must start at the project root");
    const forbiddenPaths = modulePaths.filter((modulePath) => /^\/(dev|test)\//.test(modulePath));
    assert.deepEqual(forbiddenPaths, []);
  });

  test(`the ${platform} bundle is at most ${MAX_BUNDLE_BYTE_COUNT} bytes`, () => {
    const { size: byteCount } = statSync(path.join(EXPORT_DIRECTORY, bundlePath));
    assert.ok(byteCount <= MAX_BUNDLE_BYTE_COUNT, `${bundlePath} is ${byteCount} bytes`);
  });
}
