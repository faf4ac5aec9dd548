const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const withAndroidSourceFile = require("./withAndroidSourceFile");

// From Android 12, allowBackup="false" does not disable device-to-device transfer. Excluding "root" does not cover the other domains.
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];
const EXCLUSIONS = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join("\n");
const EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

module.exports = function withAndroidBackupExclusion(config) {
  const configWithRules = withAndroidSourceFile(config, { relativePath: "main/res/xml/data_extraction_rules.xml", contents: EXTRACTION_RULES });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
};
