export const MAX_SHIFT_MINUTES = 24 * 60;
/** A longer shift is saved, with a warning. */
export const LONG_SHIFT_MINUTES = 16 * 60;
/** A clock that has run longer may have been forgotten, so the user is asked to confirm it. */
export const STALE_SHIFT_MINUTES = 12 * 60;
/** A break up to this length defaults to paid (29 CFR 785.18). */
export const SHORT_BREAK_MINUTES = 20;

export const MAX_SECTION_LENGTH = 60;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 8;
