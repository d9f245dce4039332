const BYTES_PER_KB = 1024;
export const BYTES_PER_MB = 1024 * BYTES_PER_KB;

/** Names, titles and trades. */
export const MAX_SHORT_TEXT_LENGTH = 60;
/** Addresses, captions, memos and hazards. */
export const MAX_MEDIUM_TEXT_LENGTH = 200;
/** Notes, summaries, measures and descriptions. */
export const MAX_LONG_TEXT_LENGTH = 2000;

/** Applies to each typed amount, not to computed pay or totals. */
export const MAX_AMOUNT_KRW = 10_000_000;
export const MAX_PAYMENT_KRW = 100_000_000;

export const MAX_EXPENSES_PER_ENTRY = 30;
export const MAX_PHOTOS_PER_ENTRY = 10;
export const MAX_HAZARDS_PER_REPORT = 30;
export const MAX_MEMBERS_PER_PROJECT = 200;

export const MAX_CODES_PER_IDENTIFIER_PER_HOUR = 5;
export const MAX_CODES_PER_IP_ADDRESS_PER_HOUR = 300;
export const MAX_ATTEMPTS_PER_CODE = 5;
export const MAX_FAILED_LOOKUPS_PER_HOUR = 30;

export const MAX_JSON_BODY_BYTES = 256 * BYTES_PER_KB;
export const MAX_PHOTO_BYTES = 10 * BYTES_PER_MB;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const MAX_PHOTO_EDGE_PX = 2048;
export const MAX_PDF_BYTES = 20 * BYTES_PER_MB;
