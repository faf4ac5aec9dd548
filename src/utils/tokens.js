// CommonJS, because tailwind.config.js and app.config.js load this module in Node.
exports.COLORS = {
  night: "#0B1A1F",
  banner: "#12333B",
  lagoon: "#17454F",
  card: "#13272D",
  raised: "#1B353D",
  line: "#2A4850",
  outline: "#63878F",
  ink: "#EAF5F5",
  muted: "#A3BEC2",
  tide: "#6FD3D0",
  foam: "#AEFAF6",
  rescue: "#F6C99F",
  anxiety: "#C7B2F5",
  danger: "#FF9C92",
};

// Indexed by mood - 1. Lightness increases with the index, so the order is visible without colour vision.
exports.MOOD_COLORS = ["#9F71B4", "#C471A1", "#DB7B83", "#E68B6B", "#E79F5C", "#DEB660", "#C5D07B", "#A9E5AA", "#9CF3D4", "#AEFAF6"];

exports.FONT_FAMILIES = { regular: "SourceSans3_400Regular", strong: "SourceSans3_600SemiBold", heavy: "SourceSans3_700Bold" };

// Below these window sizes, layouts switch to their compact form.
exports.NARROW_WINDOW_WIDTH = 360;
exports.SHORT_WINDOW_HEIGHT = 760;
