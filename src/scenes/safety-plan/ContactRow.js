import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import ActionButton from "@/components/ActionButton";
import AppText from "@/components/AppText";
import { showErrorMessage } from "@/utils/messages";
import { isBlank } from "@/utils/text";
import { createTelUrl } from "./phoneNumbers";

export default function ContactRow({ contact: { name, phone } }) {
  const { t } = useTranslation();
  const telUrl = createTelUrl(phone);

  // canOpenURL is not used: on Android it returns false for a scheme that the manifest does not query.
  async function openDialer() {
    try {
      await Linking.openURL(telUrl);
    } catch {
      showErrorMessage(t("safetyPlan.callFailed", { phone }));
    }
  }

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2 rounded-cell bg-raised px-3.5 py-2.5">
      <View className="max-w-full">
        {!isBlank(name) && <AppText variant="bodyStrong">{name}</AppText>}
        {!isBlank(phone) && <AppText color="muted">{phone}</AppText>}
        {!isBlank(phone) && telUrl === null && (
          <AppText variant="caption" color="muted" className="pt-1">
            {t("safetyPlan.notDialable")}
          </AppText>
        )}
      </View>
      {telUrl !== null && (
        <ActionButton
          icon={Phone}
          label={t("safetyPlan.call")}
          accessibleLabel={t("safetyPlan.callContact", { contact: isBlank(name) ? phone : name })}
          onPress={openDialer}
        />
      )}
    </View>
  );
}
