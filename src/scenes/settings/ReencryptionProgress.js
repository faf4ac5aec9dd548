import { useImperativeHandle, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ProgressBar from "@/components/ProgressBar";

// The fraction is set through ref, so a batch re-renders only the bar.
export default function ReencryptionProgress({ ref }) {
  const { t } = useTranslation();
  const [fraction, setFraction] = useState(0);
  useImperativeHandle(ref, () => ({ setFraction }), []);
  return (
    <View className="py-6">
      <ProgressBar label={t("pinChange.running.title")} fraction={fraction} />
    </View>
  );
}
