import { Text } from "react-native";

const VARIANT_CLASSES = {
  figure: "font-heavy text-figure",
  display: "font-heavy text-display",
  title: "font-heavy text-title",
  heading: "font-strong text-heading",
  body: "font-regular text-body",
  bodyStrong: "font-strong text-body",
  caption: "font-regular text-caption",
  captionStrong: "font-strong text-caption",
};

const COLOR_CLASSES = {
  ink: "text-ink",
  muted: "text-muted",
  outline: "text-outline",
  tide: "text-tide",
  night: "text-night",
  anxiety: "text-anxiety",
  danger: "text-danger",
};

export default function AppText({ variant = "body", color = "ink", className = "", ...textProps }) {
  return <Text className={`max-w-full ${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`} {...textProps} />;
}
