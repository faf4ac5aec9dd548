import { execFileSync } from "node:child_process";
import { cpSync, existsSync, readdirSync, symlinkSync } from "node:fs";
import path from "node:path";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");
const PREBUILD_INPUT_PATHS = ["package.json", "app.config.js", "expo.env", "assets", "plugins", "src/utils/tokens.js"];
const NON_RELEASE_SOURCE_SET_PATTERN = /^(debug|test|androidTest)/;

function runNode(workingDirectory, nodeArguments) {
  return execFileSync(process.execPath, ["--env-file=expo.env", ...nodeArguments], { cwd: workingDirectory, encoding: "utf8", stdio: "pipe" });
}

// Generates android/ and ios/ in outputDirectory from the template in the expo package. Needs no network and no SDK.
export function runPrebuild(outputDirectory) {
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    cpSync(path.join(PROJECT_DIRECTORY, inputPath), path.join(outputDirectory, inputPath), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, "node_modules"), path.join(outputDirectory, "node_modules"), "junction");
  runNode(outputDirectory, ["node_modules/expo/bin/cli", "prebuild", "--no-install"]);
}

function runAutolinking(command) {
  return JSON.parse(runNode(PROJECT_DIRECTORY, ["node_modules/expo/bin/autolinking", command, "--platform", "android", "--json"]));
}

// The manifests of React Native and the autolinked libraries that Gradle merges into a release.
export function listLibraryManifestPaths() {
  const { modules } = runAutolinking("resolve");
  const { dependencies, reactNativePath } = runAutolinking("react-native-config");
  const libraryDirectories = [
    path.join(reactNativePath, "ReactAndroid"),
    ...modules.flatMap(({ projects }) => projects.map((project) => project.sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
  return libraryDirectories
    .map((libraryDirectory) => path.join(libraryDirectory, "src"))
    .filter(existsSync)
    .flatMap((sourceDirectory) =>
      readdirSync(sourceDirectory)
        .filter((sourceSet) => !NON_RELEASE_SOURCE_SET_PATTERN.test(sourceSet))
        .map((sourceSet) => path.join(sourceDirectory, sourceSet, "AndroidManifest.xml")),
    )
    .filter(existsSync);
}
