export const KB = 1024;
export const MB = 1024 * KB;

export const MAX_VALUE_LENGTH = 8_000;
export const MAX_SCANS_PER_REQUEST = 200;
export const MAX_CODES_PER_BATCH = 100;
export const MAX_IMPORT_ROWS = 100_000;
export const MAX_IMPORT_BYTES = 50 * MB;
export const MAX_UNPACKED_WORKBOOK_BYTES = 300 * MB;
export const MAX_MEDIA_BYTES = 10 * MB;
export const MAX_PATTERN_LENGTH = 500;
export const MAX_CUSTOMER_REPLY_BYTES = 64 * KB;
export const MAX_SSO_METADATA_BYTES = 1 * MB;
export const MAX_NAME_LENGTH = 200;
export const MAX_RESPONSE_LENGTH = 2_000;
export const MAX_QUESTIONS = 50;
export const MAX_RULES = 20;
export const MAX_EXTRA_COLUMNS = 50;
export const MAX_VALUES_PER_REQUEST = 10_000;
export const MAX_FEED_PAGE = 5_000;

export const API_TIMEOUT_MS = 10_000;
export const ONLINE_URL_TIMEOUT_MS = 5_000;
/** How long a phone that has a verdict of its own waits for the server's. */
export const LIVE_VERDICT_TIMEOUT_MS = 1_500;
