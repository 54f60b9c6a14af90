// The server enforces the same limits; the phone checks them first.
export const MAX_MEMBER_NAME_LENGTH = 30;
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 200;
export const MIN_PASSWORD_LENGTH = 8;
export const PAIRING_CODE_LENGTH = 6;

export const MAX_MEMBERS = 20;
export const MAX_PARENTS = 6;
export const MAX_TVS = 10;
export const MAX_CALENDARS = 30;
export const MAX_ROUTINES_PER_MEMBER = 30;
export const MAX_TASKS_PER_ROUTINE = 30;
export const MAX_TASK_STARS = 5;
export const MAX_STAR_AMOUNT = 10_000;
export const MAX_REWARDS = 50;
export const MAX_EXCUSED_PERIODS = 200;
export const MAX_PHOTOS = 500;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PX = 1920;

export const HISTORY_DAY_COUNT = 30;
export const UNDO_WINDOW_MS = 10 * 60 * 1000;
