import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useServices } from "@/context/ServicesContext";
import { usePagedRecords } from "@/hooks/usePagedRecords";
import { closeScreen } from "@/utils/closeScreen";
import NewGratitudePage from "./NewGratitudePage";

export default function GratitudeScreen({ navigation }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const pastEntries = usePagedRecords("gratitudeEntries");
  const [entryId, setEntryId] = useState(createId);
  const [hasSavedEntry, setHasSavedEntry] = useState(false);

  function startNextEntry() {
    setEntryId(createId());
    setHasSavedEntry(true);
    AccessibilityInfo.announceForAccessibility(t("gratitude.saved"));
  }

  return (
    <NewGratitudePage
      key={entryId}
      entryId={entryId}
      pastEntries={pastEntries}
      hasSavedEntry={hasSavedEntry}
      onClose={(action) => (action === "save" ? startNextEntry() : closeScreen(navigation))}
    />
  );
}
