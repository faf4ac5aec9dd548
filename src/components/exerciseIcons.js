import Brain from "lucide-react-native/icons/brain";
import Glasses from "lucide-react-native/icons/glasses";
import Hand from "lucide-react-native/icons/hand";
import Scale from "lucide-react-native/icons/scale";
import Wind from "lucide-react-native/icons/wind";

// Indexed by the kind of a rescue session or a thought record.
export const EXERCISE_ICONS = { breathing: Wind, grounding: Hand, thoughtRecord: Brain, distortions: Glasses, evidence: Scale };
