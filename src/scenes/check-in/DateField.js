import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import AppText from "@/components/AppText";
import Touchable from "@/components/Touchable";
import { useFormatRecordDate } from "@/hooks/useFormatRecordDate";
import { COLORS } from "@/utils/tokens";
import DayPickerSheet from "./DayPickerSheet";

export default function DateField({ control }) {
  const { t } = useTranslation();
  const formatRecordDate = useFormatRecordDate();
  const { value: date, onChange: setDate } = useController({ control, name: "date" }).field;
  const isDateFixed = useWatch({ control, name: "isDateFixed" });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatRecordDate(date);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectDate(selectedDate) {
    setDate(selectedDate);
    setIsPickerOpen(false);
  }

  if (isDateFixed) {
    return (
      <AppText color="muted" className="-mt-2 pb-2 pl-10">
        {dateText}
      </AppText>
    );
  }
  return (
    <>
      <Touchable
        label={t("checkIn.changeDate", { date: dateText })}
        onPress={openPicker}
        className="-mt-4 ml-10 min-h-11 flex-row items-center gap-2"
      >
        <AppText color="tide" className="shrink">
          {dateText}
        </AppText>
        <ChevronDown size={18} color={COLORS.tide} />
      </Touchable>
      {isPickerOpen && <DayPickerSheet selectedDate={date} onSelect={selectDate} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
