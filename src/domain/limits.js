// Lengths count code points.
export const MAX_CASE_NAME_LENGTH = 100;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_BODY_LENGTH = 10000;

export const MAX_AMOUNT_YEN = 999_999_999_999;
export const MAX_TERM_COUNT = 100;
export const MAX_ATTACHMENT_COUNT = 20;
export const MAX_ATTACHMENT_BYTES = 50 * 1024 * 1024;

// Android reports reserved blocks as free, and SQLite needs space to commit.
export const FREE_SPACE_MARGIN_BYTES = 100 * 1024 * 1024;
