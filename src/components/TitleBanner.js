import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { closeScreen } from "@/utils/closeScreen";
import AppText from "./AppText";
import IconButton from "./IconButton";
import WaveBanner from "./WaveBanner";

function TitleBanner({ title, subtitle, hasBackButton = true, backLabel, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <WaveBanner>
      <View className="min-h-11 flex-row items-center">
        {hasBackButton && (
          <IconButton icon={ChevronLeft} label={backLabel ?? t("common.back")} onPress={() => closeScreen(navigation)} className="-ml-1" />
        )}
        <View className="flex-1">
          <AppText variant="title" role="heading" aria-level={1}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </WaveBanner>
  );
}

export default memo(TitleBanner);
