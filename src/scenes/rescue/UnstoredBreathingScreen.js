import { DEFAULT_CYCLE_COUNT } from "@/entities/RescueSession";
import { closeScreen } from "@/utils/closeScreen";
import BreathingExercise from "./BreathingExercise";

// Opened from the failure screens, so it must not use the database.
export default function UnstoredBreathingScreen({ navigation }) {
  const endExercise = () => closeScreen(navigation);
  return <BreathingExercise cycleCount={DEFAULT_CYCLE_COUNT} onProgress={({ completed }) => completed && endExercise()} onStop={endExercise} />;
}
