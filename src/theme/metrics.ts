export const SPACING = { screen: 20, card: 16, gap: 12, small: 8 } as const;
export const RADII = {
  field: 12,
  button: 14,
  tile: 16,
  card: 20,
  sheet: 24,
  header: 28,
  pill: 999,
} as const;
export const MIN_TARGET_SIZE = 44;
export const MAX_DIALOG_WIDTH = 380;
/** Room below the caret for the rest of the focused field and its error. */
export const FOCUSED_FIELD_MARGIN = 48;
export const CARD_SHADOW = '0 2px 6px rgba(0, 0, 0, 0.06)';
export const FLOATING_SHADOW = '0 6px 18px rgba(0, 0, 0, 0.12)';

export const TAB_BAR = { height: 76, sideMargin: 18, bottomMargin: 12, addButtonRise: 22 } as const;
