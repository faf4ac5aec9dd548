import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { joinAccessibleName } from "@/utils/text";
import { COLORS } from "@/utils/tokens";
import AppText from "./AppText";
import IconBadge from "./IconBadge";
import { PANEL_CLASSES } from "./Panel";
import Touchable from "./Touchable";

// badge replaces the icon with any element. styledExcerpt is excerpt as nested text elements.
export default function ListRow({ icon, badge = <IconBadge icon={icon} />, title, subtitle, excerpt, styledExcerpt = excerpt, onPress }) {
  const label = joinAccessibleName([title, subtitle, excerpt]);
  return (
    <Touchable label={label} onPress={onPress} className={`${PANEL_CLASSES} min-h-16 flex-row items-center gap-2.5 px-3.5 py-2.5`}>
      {badge}
      <View className="flex-1">
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
        {Boolean(excerpt) && <AppText variant="caption">{styledExcerpt}</AppText>}
      </View>
      <ChevronRight size={20} color={COLORS.muted} />
    </Touchable>
  );
}
