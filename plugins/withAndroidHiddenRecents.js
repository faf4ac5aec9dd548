const { withMainActivity } = require("expo/config-plugins");
const insertSource = require("./insertSource");

// FLAG_SECURE also blocks the user's own screenshots, so it is used only where setRecentsScreenshotEnabled is unavailable.
const KOTLIN_SOURCE = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

module.exports = function withAndroidHiddenRecents(config) {
  const insertion = { source: KOTLIN_SOURCE, tag: "marea-hidden-recents", anchor: /super\.onCreate\(/, offset: 1 };
  return withMainActivity(config, (modConfig) => insertSource(modConfig, insertion));
};
