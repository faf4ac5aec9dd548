const { withAppDelegate } = require("expo/config-plugins");
const insertSource = require("./insertSource");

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
  const insertion = { source: SWIFT_SOURCE, tag: "marea-backup-exclusion", anchor: /let delegate = ReactNativeDelegate\(\)/, offset: 0 };
  return withAppDelegate(config, (modConfig) => insertSource(modConfig, insertion));
};
