export const MAX_LENGTH_MM = 1_000_000;
export const MAX_QUANTITY = 9999;
export const MAX_ROW_COUNT = 10_000;
export const MAX_RECENT_PROJECT_COUNT = 10;

/** End angles lie strictly between this and its negative. */
export const MAX_ANGLE_DEG = 90;

export const BYTES_PER_MB = 1024 * 1024;
export const MAX_FILE_BYTES = 25 * BYTES_PER_MB;
export const MAX_UNPACKED_BYTES = 100 * BYTES_PER_MB;
export const MAX_IMPORT_FILE_COUNT = 2000;
