import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import AppText from "@/components/AppText";
import IconButton from "@/components/IconButton";
import { MAX_CYCLE_COUNT, MIN_CYCLE_COUNT } from "@/entities/RescueSession";

export default function CycleStepper({ value, onChange }) {
  const { t } = useTranslation();

  function changeCycleCount(count) {
    onChange(count);
    AccessibilityInfo.announceForAccessibility(t("common.cycles", { count }));
  }

  return (
    <View className="flex-row items-center px-2 py-0.5">
      <IconButton
        isRepeatable
        icon={Minus}
        label={t("rescue.fewerCycles")}
        isDisabled={value === MIN_CYCLE_COUNT}
        onPress={() => changeCycleCount(value - 1)}
      />
      <AppText variant="bodyStrong" className="flex-1 text-center">
        {t("common.cycles", { count: value })}
      </AppText>
      <IconButton
        isRepeatable
        icon={Plus}
        label={t("rescue.moreCycles")}
        isDisabled={value === MAX_CYCLE_COUNT}
        onPress={() => changeCycleCount(value + 1)}
      />
    </View>
  );
}
