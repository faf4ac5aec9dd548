import { View } from "react-native";
import { COLORS } from "@/utils/tokens";

export default function IconBadge({ icon: Icon, color = "tide" }) {
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center rounded-full bg-raised">
      <Icon size={20} color={COLORS[color]} />
    </View>
  );
}
