import Archive from "lucide-react-native/icons/archive";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import { PANEL_CLASSES } from "@/components/Panel";
import ProgressBar from "@/components/ProgressBar";
import Touchable from "@/components/Touchable";
import { isUnreadable } from "@/utils/records";
import { joinAccessibleName } from "@/utils/text";
import { COLORS } from "@/utils/tokens";
import DragHandle from "./DragHandle";

// Only a coping strategy has item.metric.
export default function ItemRow({ item, isHighlighted, onPress }) {
  const { t } = useTranslation();
  const { detail, value, fraction } = item.metric ?? {};
  return (
    <View className={`flex-row ${isHighlighted ? "rounded-card border border-tide bg-raised" : PANEL_CLASSES}`}>
      {item.archived ? (
        <View className="w-11 items-center justify-center">
          <Archive size={18} color={COLORS.outline} />
        </View>
      ) : (
        <DragHandle />
      )}
      <Touchable
        label={joinAccessibleName([item.label, detail, value && t("lists.averageRating", { value })])}
        accessibilityHint={t("lists.rowHint")}
        onPress={onPress}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-3 pr-3.5"
      >
        {isUnreadable(item) && <TriangleAlert size={20} color={COLORS.danger} />}
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <View className="max-w-full">
              <AppText variant="bodyStrong" color={item.archived ? "muted" : "ink"}>
                {item.label}
              </AppText>
              {Boolean(detail) && (
                <AppText variant="caption" color="muted">
                  {detail}
                </AppText>
              )}
            </View>
            {Boolean(value) && <AppText variant="heading">{value}</AppText>}
          </View>
          {fraction !== undefined && <ProgressBar fraction={fraction} />}
        </View>
        <Ellipsis size={20} color={COLORS.muted} />
      </Touchable>
    </View>
  );
}
