import { View } from "react-native";
import { getMoodLevel } from "@/entities/MoodLevel";
import MoodEmoji from "./MoodEmoji";

export default function MoodBadge({ mood }) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full" style={{ backgroundColor: getMoodLevel(mood).color }}>
      <MoodEmoji mood={mood} size="medium" />
    </View>
  );
}
