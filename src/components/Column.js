import { View } from "react-native";

// The page column: centred and limited in width on a tablet.
const COLUMN_CLASSES = "w-full max-w-column self-center px-4";

export default function Column({ className = "", ...viewProps }) {
  return <View className={`${COLUMN_CLASSES} ${className}`} {...viewProps} />;
}
