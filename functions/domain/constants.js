export const LANGUAGES = ['en', 'pl'];
export const COUNTRIES = ['PL', 'UK'];
export const LEVELS = ['beginner', 'club', 'advanced'];
export const CATEGORIES = ['potting', 'cueball', 'safety', 'breakbuilding', 'longgame'];

export const FUNCTIONS_REGION = 'europe-west1';

// firestore.rules repeats the limits of stored fields, because rules cannot import them.
export const MAX_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_NOTES_LENGTH = 2000;

/** Calls per player per local day, keyed by the counter's field in the `aiUsage` document. */
export const DAILY_AI_LIMITS = { count: 30, planCount: 10, pepTalkCount: 10 };

export const TOURNAMENT_LEVELS = [...LEVELS, 'open'];
