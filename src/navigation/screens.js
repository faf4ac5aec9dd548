import CalendarScreen from "@/scenes/calendar/CalendarScreen";
import CbtScreen from "@/scenes/cbt/CbtScreen";
import ThoughtRecordEditorScreen from "@/scenes/cbt/ThoughtRecordEditorScreen";
import CheckInEditorScreen from "@/scenes/check-in/CheckInEditorScreen";
import EraseScreen from "@/scenes/erase/EraseScreen";
import StartupFailureScreen from "@/scenes/failure/StartupFailureScreen";
import GratitudeEditorScreen from "@/scenes/gratitude/GratitudeEditorScreen";
import GratitudeScreen from "@/scenes/gratitude/GratitudeScreen";
import HomeScreen from "@/scenes/home/HomeScreen";
import JournalEditorScreen from "@/scenes/journal/JournalEditorScreen";
import JournalScreen from "@/scenes/journal/JournalScreen";
import ItemListScreen from "@/scenes/lists/ItemListScreen";
import ListItemEditorScreen from "@/scenes/lists/ListItemEditorScreen";
import LockScreen from "@/scenes/lock/LockScreen";
import MissedDaysScreen from "@/scenes/missed-days/MissedDaysScreen";
import OnboardingScreen from "@/scenes/onboarding/OnboardingScreen";
import RescueScreen from "@/scenes/rescue/RescueScreen";
import RescueSessionEditorScreen from "@/scenes/rescue/RescueSessionEditorScreen";
import RescueSessionScreen from "@/scenes/rescue/RescueSessionScreen";
import UnstoredBreathingScreen from "@/scenes/rescue/UnstoredBreathingScreen";
import SafetyPlanEditorScreen from "@/scenes/safety-plan/SafetyPlanEditorScreen";
import SafetyPlanScreen from "@/scenes/safety-plan/SafetyPlanScreen";
import ChangePinScreen from "@/scenes/settings/ChangePinScreen";
import CheckInSectionsScreen from "@/scenes/settings/CheckInSectionsScreen";
import PrivacyScreen from "@/scenes/settings/PrivacyScreen";
import SettingsScreen from "@/scenes/settings/SettingsScreen";
import AppointmentSummaryScreen from "@/scenes/stats/AppointmentSummaryScreen";
import StatsScreen from "@/scenes/stats/StatsScreen";

// FailurePage links to these, and it can replace any screen.
const RECOVERY_SCREENS = { UnstoredBreathing: UnstoredBreathingScreen, Erase: EraseScreen };
const RESCUE_SCREENS = { Rescue: RescueScreen, RescueSession: RescueSessionScreen };

// The screens that exist in each session status. The first one is the root of the stack.
export const SCREENS_BY_STATUS = {
  failed: { StartupFailure: StartupFailureScreen, ...RECOVERY_SCREENS },
  new: { Onboarding: OnboardingScreen, ...RECOVERY_SCREENS },
  locked: { Lock: LockScreen, ...RESCUE_SCREENS, ...RECOVERY_SCREENS },
  unlocked: {
    Home: HomeScreen,
    CheckInEditor: CheckInEditorScreen,
    MissedDays: MissedDaysScreen,
    Calendar: CalendarScreen,
    Stats: StatsScreen,
    AppointmentSummary: AppointmentSummaryScreen,
    Journal: JournalScreen,
    JournalEditor: JournalEditorScreen,
    Gratitude: GratitudeScreen,
    GratitudeEditor: GratitudeEditorScreen,
    Cbt: CbtScreen,
    ThoughtRecordEditor: ThoughtRecordEditorScreen,
    RescueSessionEditor: RescueSessionEditorScreen,
    SafetyPlan: SafetyPlanScreen,
    SafetyPlanEditor: SafetyPlanEditorScreen,
    ItemList: ItemListScreen,
    ListItemEditor: ListItemEditorScreen,
    Settings: SettingsScreen,
    CheckInSections: CheckInSectionsScreen,
    ChangePin: ChangePinScreen,
    Privacy: PrivacyScreen,
    ...RESCUE_SCREENS,
    ...RECOVERY_SCREENS,
  },
};
