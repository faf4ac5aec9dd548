import { useTranslation } from "react-i18next";
import LoadingPage from "@/components/LoadingPage";
import { useToday } from "@/context/TodayContext";
import { createCheckIn } from "@/entities/CheckIn";
import { useEditorSource } from "@/hooks/useEditorSource";
import { useListItems } from "@/hooks/useListItems";
import CheckInForm from "./CheckInForm";

export default function CheckInEditorScreen({ route }) {
  const { id, mood = null, backfillDate } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const source = useEditorSource("checkIns", id);
  const listItems = useListItems();
  if (!source || !listItems) return <LoadingPage title={t("titles.checkIn")} />;

  const newValues = createCheckIn({ mood, date: backfillDate ?? today, isDateFixed: Boolean(backfillDate) });
  return <CheckInForm source={source} newValues={newValues} listItems={listItems} />;
}
