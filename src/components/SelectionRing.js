import { View } from "react-native";

export default function SelectionRing() {
  return <View className="pointer-events-none absolute -bottom-1 -left-1 -right-1 -top-1 rounded-ring border-2 border-ink" />;
}
