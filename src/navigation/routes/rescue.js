export const RESCUE_SCREENS = { failed: {}, locked: {}, unlocked: {} };
