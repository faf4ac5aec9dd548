export const SETTINGS_SCREENS = { failed: {}, locked: {}, unlocked: {} };
