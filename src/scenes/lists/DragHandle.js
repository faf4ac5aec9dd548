import Equal from "lucide-react-native/icons/equal";
import { View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { COLORS } from "@/utils/tokens";

// Not a Touchable: only a pointer can end a drag. Keyboards and screen readers use the move buttons of ItemActionsSheet.
export default function DragHandle() {
  const startDrag = useReorderableDrag();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      className="w-11 touch-none select-none items-center justify-center"
    >
      <Equal size={20} color={COLORS.muted} />
    </View>
  );
}
