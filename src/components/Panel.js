import { View } from "react-native";

export const PANEL_CLASSES = "rounded-card border border-line bg-card";

export default function Panel({ className = "", ...viewProps }) {
  return <View className={`${PANEL_CLASSES} gap-3 p-4 ${className}`} {...viewProps} />;
}
