export const MAX_STAR_AMOUNT = 10_000;
export const MAX_REWARDS = 50;
export const HISTORY_DAY_COUNT = 30;
