import { XML } from "expo/config-plugins";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { listLibraryManifestPaths, runPrebuild } from "./prebuild";

const INTERNET = "android.permission.INTERNET";
let outputDirectory;

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), "marea-prebuild-"));
  runPrebuild(outputDirectory);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readProjectFile(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath), "utf8");
}

function getManifestPath(sourceSet) {
  return path.join(outputDirectory, "android/app/src", sourceSet, "AndroidManifest.xml");
}

async function readManifest(manifestPath) {
  return (await XML.parseXMLAsync(readFileSync(manifestPath, "utf8"))).manifest;
}

async function readApplicationAttributes() {
  return (await readManifest(getManifestPath("main"))).application[0].$;
}

// Models Gradle's manifest merger. manifestPaths is in ascending priority.
async function mergePermissions(manifestPaths) {
  const permissions = new Set();
  for (const manifest of await Promise.all(manifestPaths.map(readManifest))) {
    for (const { $: attributes } of ["uses-permission", "uses-permission-sdk-23"].flatMap((tagName) => manifest[tagName] ?? [])) {
      if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
      else permissions.add(attributes["android:name"]);
    }
  }
  return [...permissions];
}

describe("Android", () => {
  test("a release requests no permission, its libraries included", async () => {
    const libraryManifestPaths = listLibraryManifestPaths();
    expect(await mergePermissions(libraryManifestPaths)).toContain(INTERNET);
    expect(await mergePermissions([...libraryManifestPaths, getManifestPath("main"), getManifestPath("release")])).toEqual([]);
  });

  test("a debug build keeps INTERNET to reach Metro", async () => {
    expect(await mergePermissions([getManifestPath("main"), getManifestPath("debug")])).toContain(INTERNET);
  });

  test("backup is disabled", async () => {
    expect(await readApplicationAttributes()).toMatchObject({ "android:allowBackup": "false" });
  });

  test.each(["cloud-backup", "device-transfer"])("%s excludes every storage domain", async (sectionName) => {
    expect(await readApplicationAttributes()).toMatchObject({ "android:dataExtractionRules": "@xml/data_extraction_rules" });
    const rules = await XML.parseXMLAsync(readProjectFile("android/app/src/main/res/xml/data_extraction_rules.xml"));
    const expectedExclusions = ["root", "file", "database", "sharedpref", "external"].map((domain) => ({ $: { domain, path: "." } }));
    expect(rules["data-extraction-rules"][sectionName]).toEqual([{ exclude: expectedExclusions }]);
  });

  test("onCreate hides the recents preview, with FLAG_SECURE before Android 13", () => {
    const source = readProjectFile("android/app/src/main/java/app/marea/diary/MainActivity.kt");
    const [onCreateSource] = source.match(/override fun onCreate\(.*?\n {2}}/s);
    expect(onCreateSource).toMatch(
      /SDK_INT >= \S+TIRAMISU\) {\s+setRecentsScreenshotEnabled\(false\)\s+} else {\s+window\.addFlags\(\S+FLAG_SECURE\)/,
    );
  });
});

describe("iOS", () => {
  test("the database directory is excluded from backup before React Native starts", () => {
    const [launchSource] = readProjectFile("ios/Marea/AppDelegate.swift").match(/didFinishLaunchingWithOptions.*?startReactNative/s);
    expect(launchSource).toMatch(/documentsDirectory\.appendingPathComponent\("SQLite".*isExcludedFromBackup = true.*setResourceValues/s);
  });

  test("expo-sqlite stores databases in the excluded directory", () => {
    const source = readProjectFile("node_modules/expo-sqlite/ios/SQLiteModule.swift");
    expect(source).toContain('documentDirectory?.appendingPathComponent("SQLite")');
  });

  test("the only usage description is the dev launcher's, which a build phase strips from a release", () => {
    expect(readProjectFile("ios/Marea/Info.plist").match(/\w+UsageDescription/g)).toEqual(["NSLocalNetworkUsageDescription"]);
    expect(readProjectFile("ios/Marea.xcodeproj/project.pbxproj")).toContain("Delete :NSLocalNetworkUsageDescription");
  });
});
