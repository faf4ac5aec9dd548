import { useSession } from "@/context/SessionContext";
import { useDiaryMutation } from "./useDiaryMutation";

// mutate() takes a function from the stored settings to the changed fields.
export function useSettingsMutation() {
  const { updateSettings } = useSession();
  return useDiaryMutation((_repositories, getChanges) => updateSettings(getChanges));
}
