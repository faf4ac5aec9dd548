const { version } = require("./package.json");
const { COLORS } = require("./src/utils/tokens");

module.exports = {
  name: "Marea",
  slug: "marea",
  version,
  platforms: ["android", "ios"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "dark",
  backgroundColor: COLORS.night,
  android: {
    package: "app.marea.diary",
    versionCode: 1,
    adaptiveIcon: { foregroundImage: "./assets/logo.png", monochromeImage: "./assets/logo.png", backgroundColor: COLORS.banner },
    allowBackup: false,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  ios: { bundleIdentifier: "app.marea.diary", buildNumber: "1", supportsTablet: true },
  plugins: [
    ["expo-splash-screen", { image: "./assets/logo.png", imageWidth: 220, backgroundColor: COLORS.night }],
    ["react-native-localize", { locales: ["en", "fr", "es"] }],
    "react-native-quick-crypto",
    "./plugins/withAndroidOfflineRelease",
    "./plugins/withAndroidBackupExclusion",
    "./plugins/withAndroidHiddenRecents",
    "./plugins/withIosBackupExclusion",
  ],
};
