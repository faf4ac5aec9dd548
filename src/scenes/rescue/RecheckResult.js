import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import ActionButton from "@/components/ActionButton";
import AppText from "@/components/AppText";
import Panel from "@/components/Panel";
import { getAnxietyChange } from "@/entities/RescueSession";
import { formatSignedInteger } from "@/utils/formats";
import { getRecheckOutcome } from "./recheckOutcome";

export default function RecheckResult({ session, isSaved, hasSaveFailed, onRetry }) {
  const { t } = useTranslation();
  const { anxietyBefore, anxietyAfter, moodAfter } = session;
  const change = getAnxietyChange(session);
  const changeText = change === null ? null : t("recheck.change", { anxietyBefore, anxietyAfter });
  const message = t(`recheck.outcomes.${getRecheckOutcome(session)}`);
  const hasAnswer = anxietyAfter !== null || moodAfter !== null;

  useEffect(() => {
    if (changeText) AccessibilityInfo.announceForAccessibility(`${changeText}. ${message}`);
  }, [changeText, message]);

  return (
    <Panel className="min-h-28 justify-center">
      <View className="items-center">
        {change !== null && (
          <>
            <AppText variant="figure" color={change < 0 ? "tide" : "ink"}>
              {formatSignedInteger(change)}
            </AppText>
            <AppText variant="bodyStrong" className="text-center">
              {changeText}
            </AppText>
          </>
        )}
        <AppText color="muted" className="text-center">
          {message}
        </AppText>
        {/* The minimum height keeps the layout still while a write is pending. */}
        {hasAnswer && !hasSaveFailed && (
          <AppText variant="caption" color="tide" className="mt-1 min-h-5">
            {isSaved && t("recheck.saved")}
          </AppText>
        )}
        {hasSaveFailed && (
          <>
            <AppText variant="caption" color="danger" className="mt-1 text-center">
              {t("recheck.notSaved")}
            </AppText>
            <ActionButton variant="link" label={t("failure.retry")} onPress={onRetry} />
          </>
        )}
      </View>
    </Panel>
  );
}
