export const WRITING_SCREENS = { unlocked: {} };
