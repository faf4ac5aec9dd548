import Check from "lucide-react-native/icons/check";
import { COLORS } from "@/utils/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";

export const CHIP_CLASSES = "min-h-11 max-w-full flex-row items-center gap-1.5 rounded-3xl px-4 py-1";

export default function Chip({ label, role = "checkbox", isChecked, onPress }) {
  const stateClasses = isChecked ? "border-2 border-tide bg-raised" : "border border-outline";
  return (
    <Touchable role={role} label={label} isChecked={isChecked} onPress={onPress} className={`${CHIP_CLASSES} ${stateClasses}`}>
      {isChecked && <Check size={16} color={COLORS.tide} />}
      <AppText variant={isChecked ? "bodyStrong" : "body"} className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}
