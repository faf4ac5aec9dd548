import CalendarScreen from "@/scenes/calendar/CalendarScreen";
import CheckInEditorScreen from "@/scenes/check-in/CheckInEditorScreen";
import StartupFailureScreen from "@/scenes/failure/StartupFailureScreen";
import HomeScreen from "@/scenes/home/HomeScreen";
import LockScreen from "@/scenes/lock/LockScreen";
import MissedDaysScreen from "@/scenes/missed-days/MissedDaysScreen";
import OnboardingScreen from "@/scenes/onboarding/OnboardingScreen";
import { RESCUE_SCREENS } from "./routes/rescue";
import { SETTINGS_SCREENS } from "./routes/settings";
import { STATS_SCREENS } from "./routes/stats";
import { WRITING_SCREENS } from "./routes/writing";

// The screens that exist in each session status. The first one is the root of the stack.
export const SCREENS_BY_STATUS = {
  failed: { StartupFailure: StartupFailureScreen, ...RESCUE_SCREENS.failed, ...SETTINGS_SCREENS.failed },
  new: { Onboarding: OnboardingScreen, ...RESCUE_SCREENS.failed },
  locked: { Lock: LockScreen, ...RESCUE_SCREENS.locked, ...SETTINGS_SCREENS.locked },
  unlocked: {
    Home: HomeScreen,
    CheckInEditor: CheckInEditorScreen,
    MissedDays: MissedDaysScreen,
    Calendar: CalendarScreen,
    ...RESCUE_SCREENS.unlocked,
    ...WRITING_SCREENS.unlocked,
    ...STATS_SCREENS.unlocked,
    ...SETTINGS_SCREENS.unlocked,
  },
};
