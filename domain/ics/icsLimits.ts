/** A series that is not a weekly rule is expanded up to this many years after today. */
export const EXPANSION_YEAR_COUNT = 2;
export const MAX_SERIES_EVENT_COUNT = 1000;
export const MAX_FILE_EVENT_COUNT = 200_000;

/** Recurrence iterations. A daily series that starts in `MIN_YEAR` stays below the series limit. */
export const MAX_SERIES_ITERATION_COUNT = 50_000;
export const MAX_FILE_ITERATION_COUNT = 1_000_000;
