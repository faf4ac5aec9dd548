const { COLORS, FONT_FAMILIES } = require("./src/utils/tokens");

module.exports = {
  content: { relative: true, files: ["./App.js", "./src/**/*.js"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...COLORS, transparent: "transparent" },
    fontSize: {
      figure: ["60px", "72px"],
      display: ["36px", "44px"],
      title: ["24px", "32px"],
      heading: ["18px", "26px"],
      body: ["16px", "24px"],
      caption: ["14px", "20px"],
    },
    extend: {
      fontFamily: FONT_FAMILIES,
      borderRadius: { card: "20px", cell: "14px", ring: "18px" },
      maxWidth: { column: "560px" },
    },
  },
};
