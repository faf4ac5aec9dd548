export const STATS_SCREENS = { unlocked: {} };
