import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ActionButton from "@/components/ActionButton";
import MoodPicker from "@/components/MoodPicker";
import Panel from "@/components/Panel";
import SectionHeading from "@/components/SectionHeading";
import { useServices } from "@/context/ServicesContext";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import { formatDateTitle } from "@/utils/formats";

export default function MissedDayPanel({ date, quickFill }) {
  const { t, i18n } = useTranslation();
  const { createId } = useServices();
  const openEditor = useOpenEditor();
  // One id per day, so repeated presses store one check-in.
  const [id] = useState(createId);
  const title = formatDateTitle(date, "weekdayAndDay", i18n.language);
  const isFilled = !quickFill.isError && quickFill.variables?.id === id;

  return (
    <Panel role="group" aria-label={title}>
      <View className="-my-2">
        <SectionHeading title={title}>
          <ActionButton
            variant="link"
            label={t("missedDays.full")}
            accessibleLabel={`${t("missedDays.full")}, ${title}`}
            onPress={() => openEditor("checkIns", { backfillDate: date })}
          />
        </SectionHeading>
      </View>
      <MoodPicker
        value={isFilled ? quickFill.variables.mood : undefined}
        isDisabled={quickFill.isPending}
        onChange={(mood) => quickFill.mutate({ id, date, mood })}
      />
    </Panel>
  );
}
