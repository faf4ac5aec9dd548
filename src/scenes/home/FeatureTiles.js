import { useNavigation } from "@react-navigation/native";
import Brain from "lucide-react-native/icons/brain";
import Calendar from "lucide-react-native/icons/calendar";
import ChartLine from "lucide-react-native/icons/chart-line";
import Heart from "lucide-react-native/icons/heart";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Settings from "lucide-react-native/icons/settings";
import Shield from "lucide-react-native/icons/shield";
import Sprout from "lucide-react-native/icons/sprout";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import AppText from "@/components/AppText";
import IconBadge from "@/components/IconBadge";
import { PANEL_CLASSES } from "@/components/Panel";
import Touchable from "@/components/Touchable";
import { COLORS, NARROW_WINDOW_WIDTH } from "@/utils/tokens";

const TILES = [
  { routeName: "Calendar", labelKey: "titles.calendar", icon: Calendar },
  { routeName: "Stats", labelKey: "titles.stats", icon: ChartLine },
  { routeName: "Journal", labelKey: "titles.journal", icon: NotebookPen },
  { routeName: "Gratitude", labelKey: "titles.gratitude", icon: Heart },
  { routeName: "Cbt", labelKey: "titles.cbt", icon: Brain },
  { routeName: "ItemList", params: { kind: "strategy" }, labelKey: "titles.coping", icon: Sprout },
  { routeName: "SafetyPlan", labelKey: "titles.safetyPlan", icon: Shield },
  { routeName: "Settings", labelKey: "titles.settings", icon: Settings },
];

// Two tiles per row; a tile whose label does not fit takes a whole row.
export default function FeatureTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {TILES.map(({ routeName, params, labelKey, icon: Icon }) => (
        <View key={routeName} className="min-w-[50%] max-w-full grow p-1">
          <Touchable
            label={t(labelKey)}
            onPress={() => navigation.navigate(routeName, params)}
            className={`${PANEL_CLASSES} min-h-14 flex-row items-center gap-2.5 py-3 pl-3 pr-1`}
          >
            {isNarrow ? <Icon size={20} color={COLORS.tide} /> : <IconBadge icon={Icon} />}
            <AppText variant="bodyStrong" className="shrink">
              {t(labelKey)}
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}
