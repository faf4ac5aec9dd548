import { useNavigation } from "@react-navigation/native";
import { useServices } from "@/context/ServicesContext";
import { createRescueSession } from "@/entities/RescueSession";

// The exercise replaces the current screen, so leaving its recheck returns to Home or Lock.
export function useStartExercise() {
  const navigation = useNavigation();
  const { createId } = useServices();

  return function startExercise({ kind, anxietyBefore, cycleCount }) {
    // The second press of a double tap arrives after this screen has lost focus.
    if (!navigation.isFocused()) return;
    navigation.replace("RescueSession", { initialSession: createRescueSession({ id: createId(), kind, anxietyBefore }), cycleCount });
  };
}
