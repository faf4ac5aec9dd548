const { CodeGenerator } = require("expo/config-plugins");

// Inserts source into the Kotlin or Swift file of modConfig, offset lines after the line that matches anchor. Throws when no line matches.
module.exports = function insertSource(modConfig, { source, tag, anchor, offset }) {
  const { modResults } = modConfig;
  modResults.contents = CodeGenerator.mergeContents({ src: modResults.contents, newSrc: source, tag, anchor, offset, comment: "    //" }).contents;
  return modConfig;
};
