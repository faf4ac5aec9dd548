import { useNavigation } from "@react-navigation/native";
import { useServices } from "@/context/ServicesContext";
import { createRescueSession } from "@/entities/RescueSession";

// The exercise replaces the current screen, so leaving its recheck returns to Home or Lock.
export function useStartExercise() {
  const navigation = useNavigation();
  const { createId } = useServices();

  return function startExercise({ kind, anxietyBefore, cycleCount }) {
    // A screen stays pressable while the exercise slides over it.
    if (!navigation.isFocused()) return;
    navigation.replace("RescueSession", { initialSession: createRescueSession({ id: createId(), kind, anxietyBefore }), cycleCount });
  };
}
