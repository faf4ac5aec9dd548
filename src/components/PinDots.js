import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PIN_MIN_LENGTH } from "@/entities/Pin";
import { listIntegers } from "@/utils/numbers";

export default function PinDots({ digitCount }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("pin.digitCount", { count: digitCount })} className="flex-row justify-center gap-3.5">
      {listIntegers(1, Math.max(PIN_MIN_LENGTH, digitCount)).map((position) => (
        <View key={position} className={`h-3.5 w-3.5 rounded-full ${position <= digitCount ? "bg-tide" : "border border-outline"}`} />
      ))}
    </View>
  );
}
