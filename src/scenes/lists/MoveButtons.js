import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import ActionButton from "@/components/ActionButton";
import AppText from "@/components/AppText";

export default function MoveButtons({ index, itemCount, onMove }) {
  const { t } = useTranslation();

  function formatPosition(itemIndex) {
    return t("lists.position", { position: itemIndex + 1, itemCount });
  }

  function moveToIndex(toIndex) {
    onMove(index, toIndex);
    AccessibilityInfo.announceForAccessibility(formatPosition(toIndex));
  }

  return (
    <>
      <AppText color="muted">{formatPosition(index)}</AppText>
      <View className="flex-row flex-wrap gap-3">
        <ActionButton
          variant="secondary"
          isRepeatable
          icon={ArrowUp}
          label={t("lists.moveUp")}
          isDisabled={index === 0}
          onPress={() => moveToIndex(index - 1)}
          className="grow"
        />
        <ActionButton
          variant="secondary"
          isRepeatable
          icon={ArrowDown}
          label={t("lists.moveDown")}
          isDisabled={index === itemCount - 1}
          onPress={() => moveToIndex(index + 1)}
          className="grow"
        />
      </View>
    </>
  );
}
