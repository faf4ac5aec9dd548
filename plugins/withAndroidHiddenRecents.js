const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

// FLAG_SECURE also blocks the user's own screenshots, so it is used only where setRecentsScreenshotEnabled is unavailable.
const KOTLIN_SOURCE = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

module.exports = function withAndroidHiddenRecents(config) {
  return withMainActivity(config, (modConfig) => {
    // mergeContents throws when no line matches anchor.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      tag: "marea-hidden-recents",
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: "    //",
    }).contents;
    return modConfig;
  });
};
