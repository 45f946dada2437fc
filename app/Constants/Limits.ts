export const FREE_TASK_LIMIT = 15;
export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;
export const MAX_THEME_NAME_LENGTH = 30;
export const MIN_DURATION_MINUTES = 5;
