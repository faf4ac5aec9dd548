import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/AppText";
import { isBlank } from "@/utils/text";

// caption is optional. A blank text is shown as a skipped answer.
export default function CaptionedText({ caption, text }) {
  const { t } = useTranslation();
  return (
    <View>
      {Boolean(caption) && (
        <AppText variant="captionStrong" color="tide">
          {caption}
        </AppText>
      )}
      {isBlank(text) ? <AppText color="muted">{t("cbt.skipped")}</AppText> : <AppText>{text}</AppText>}
    </View>
  );
}
