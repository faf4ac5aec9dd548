import Hand from "lucide-react-native/icons/hand";
import Wind from "lucide-react-native/icons/wind";

export const EXERCISE_ICONS = { breathing: Wind, grounding: Hand };
