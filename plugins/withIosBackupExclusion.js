const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// Documents/SQLite is expo-sqlite's directory. Excluding it, rather than a file, also covers journals and a recreated database.
const SWIFT_SOURCE = `    do {
      var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/SQLite: %@", error.localizedDescription)
    }`;

module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    // mergeContents throws when no line matches anchor.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: "marea-backup-exclusion",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "    //",
    }).contents;
    return modConfig;
  });
};
