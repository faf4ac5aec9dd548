import { useNavigation } from "@react-navigation/native";
import { useServices } from "@/context/ServicesContext";
import { unusedIds } from "./useEditorSource";

const EDITOR_ROUTE_NAMES = {
  checkIns: "CheckInEditor",
  journalEntries: "JournalEditor",
  gratitudeEntries: "GratitudeEditor",
  thoughtRecords: "ThoughtRecordEditor",
  rescueSessions: "RescueSessionEditor",
  listItems: "ListItemEditor",
  safetyPlans: "SafetyPlanEditor",
};

// Without params.id the editor opens on a new record. The id is a route parameter, so a remounted editor finds its draft.
export function useOpenEditor() {
  const navigation = useNavigation();
  const { createId } = useServices();

  function createUnusedId() {
    const id = createId();
    unusedIds.add(id);
    return id;
  }

  return function openEditor(repositoryName, params) {
    // A screen stays pressable while the editor slides over it.
    if (!navigation.isFocused()) return;
    navigation.push(EDITOR_ROUTE_NAMES[repositoryName], { ...params, id: params?.id ?? createUnusedId() });
  };
}
