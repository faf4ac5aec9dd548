import { DEFAULT_CYCLE_COUNT } from "@/entities/RescueSession";
import BreathingExercise from "./BreathingExercise";

// Opened from the failure screens, so it must not use the database.
export default function UnstoredBreathingScreen({ navigation }) {
  function closeScreen() {
    // The exercise stays mounted during the closing transition.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <BreathingExercise cycleCount={DEFAULT_CYCLE_COUNT} onProgress={({ completed }) => completed && closeScreen()} onStop={closeScreen} />;
}
