import { View } from "react-native";

export default function ChipGroup({ children }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
