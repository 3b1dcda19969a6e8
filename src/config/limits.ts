/** Text lengths in Unicode code points. The server enforces the same values. */
export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_FOCUS_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
export const MAX_MARKER_TEXT_LENGTH = 200;
export const MAX_PRAYER_TEXT_LENGTH = 200;
export const MAX_ANSWER_TEXT_LENGTH = 200;

export const MAX_MARKER_COUNT = 200;
/** Answered prayers do not count. The server accepts more, so that merged lists lose none. */
export const MAX_PRAYER_COUNT = 500;
