import Heart from "lucide-react-native/icons/heart";
import RecordRow from "@/components/RecordRow";
import { useFormatRecordDate } from "@/hooks/useFormatRecordDate";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import { joinDetails } from "@/utils/text";

export default function GratitudeRow({ entry }) {
  const formatRecordDate = useFormatRecordDate();
  const openEditor = useOpenEditor();
  return (
    <RecordRow
      record={entry}
      icon={Heart}
      title={joinDetails(entry.items)}
      subtitle={formatRecordDate(entry.date)}
      onPress={() => openEditor("gratitudeEntries", { id: entry.id })}
    />
  );
}
