export const DEFAULT_TIMEOUTS = {
  requestMs: 10_000,
  /** This applies to requests whose duration grows with the number of records or followers. */
  longRequestMs: 60_000,
  /** This is longer than `requestMs` to allow for a function's cold start. */
  callableMs: 20_000,
  probeMs: 6000,
  /** The delay before a probe starts at this value, and doubles up to 16 times it. */
  probeDelayMs: 1000,
  /** The phone's geocoder has a rate limit, which a shorter debounce would exceed. */
  searchDebounceMs: 700,
  loadingMs: 20_000,
};

export type Timeouts = typeof DEFAULT_TIMEOUTS;
