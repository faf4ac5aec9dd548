import Brain from "lucide-react-native/icons/brain";
import Glasses from "lucide-react-native/icons/glasses";
import Scale from "lucide-react-native/icons/scale";

export const ICONS_BY_KIND = { thoughtRecord: Brain, distortions: Glasses, evidence: Scale };
