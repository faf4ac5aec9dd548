import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { usePendingRoute } from "@/context/PendingRouteContext";
import { useSession } from "@/context/SessionContext";
import BreathingExercise from "./BreathingExercise";
import GroundingExercise from "./GroundingExercise";
import RecheckPage from "./RecheckPage";
import { useAutosavedSession } from "./useAutosavedSession";

// One exercise, then its recheck.
export default function RescueSessionScreen({ route }) {
  const { initialSession, cycleCount, startsAtRecheck = false } = route.params;
  const isUnlocked = useSession().status === "unlocked";
  const { setPendingRoute } = usePendingRoute();
  const { session, isSaved, hasSaveFailed, saveSession, saveProgress } = useAutosavedSession(initialSession);
  const [isExerciseActive, setIsExerciseActive] = useState(!startsAtRecheck);

  function endExercise(changes = {}) {
    saveSession(changes);
    setIsExerciseActive(false);
  }

  function handleProgress(changes) {
    if (changes.completed) endExercise(changes);
    else saveProgress(changes);
  }

  // Covers the header button, Android's Back and the iOS swipe.
  usePreventRemove(isExerciseActive, () => endExercise());

  // A lock unmounts this screen without a navigation event, so the recheck stays pending for as long as the exercise is active.
  useEffect(() => {
    if (!isUnlocked) return;
    const recheckRoute = { name: "RescueSession", params: { initialSession: session, cycleCount, startsAtRecheck: true } };
    setPendingRoute(isExerciseActive ? recheckRoute : null);
  }, [isUnlocked, isExerciseActive, session, cycleCount, setPendingRoute]);

  if (!isExerciseActive) {
    return <RecheckPage session={session} cycleCount={cycleCount} isSaved={isSaved} hasSaveFailed={hasSaveFailed} onSave={saveSession} />;
  }
  if (session.kind === "grounding") return <GroundingExercise onProgress={handleProgress} />;
  return <BreathingExercise cycleCount={cycleCount} onProgress={handleProgress} onStop={endExercise} />;
}
