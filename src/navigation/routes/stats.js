import AppointmentSummaryScreen from "@/scenes/stats/AppointmentSummaryScreen";
import StatsScreen from "@/scenes/stats/StatsScreen";

export const STATS_SCREENS = { unlocked: { Stats: StatsScreen, AppointmentSummary: AppointmentSummaryScreen } };
