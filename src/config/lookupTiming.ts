/** The databases allow 15 requests in 60 s per IP address. Both values keep a margin, and both hosts share them. */
export const RATE_WINDOW_MS = 61_000;
export const MAX_REQUESTS_PER_WINDOW = 14;
/** The remainder of the window is reserved for the scan on screen. */
export const MAX_BACKGROUND_REQUESTS_PER_WINDOW = 11;
export const RATE_LIMIT_PAUSE_MS = 60_000;

export const MAX_CONCURRENT_BACKGROUND_REQUESTS = 2;
export const FIRST_RETRY_DELAY_MS = 10_000;
export const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** The longest time for which a scanned product's screen waits for storage. */
export const MAX_OPENING_DELAY_MS = 100;

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60_000;
/** Identical unknown packs in one batch share a single lookup for this long. */
export const MISS_MAX_AGE_MS = 10 * 60_000;
