import RescueScreen from "@/scenes/rescue/RescueScreen";
import RescueSessionEditorScreen from "@/scenes/rescue/RescueSessionEditorScreen";
import RescueSessionScreen from "@/scenes/rescue/RescueSessionScreen";
import UnstoredBreathingScreen from "@/scenes/rescue/UnstoredBreathingScreen";
import SafetyPlanEditorScreen from "@/scenes/safety-plan/SafetyPlanEditorScreen";
import SafetyPlanScreen from "@/scenes/safety-plan/SafetyPlanScreen";

export const RESCUE_SCREENS = {
  failed: { UnstoredBreathing: UnstoredBreathingScreen },
  locked: { Rescue: RescueScreen, RescueSession: RescueSessionScreen, UnstoredBreathing: UnstoredBreathingScreen },
  unlocked: {
    Rescue: RescueScreen,
    RescueSession: RescueSessionScreen,
    UnstoredBreathing: UnstoredBreathingScreen,
    RescueSessionEditor: RescueSessionEditorScreen,
    SafetyPlan: SafetyPlanScreen,
    SafetyPlanEditor: SafetyPlanEditorScreen,
  },
};
