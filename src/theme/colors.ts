export const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  inputFill: '#F6F6F7',
  border: '#E0E0E0',
  textPrimary: '#1A1A1A',
  textMuted: '#666666',
  accent: '#EF7725',
  accentEnd: '#FBBF24',
  // White on the accent has a contrast of only 2.9:1.
  onAccent: '#1A1A1A',
  onAccentFill: '#FFFFFF73',
  accentText: '#B04A08',
  accentTint: '#FDECE0',
  positive: '#047857',
  positiveTint: '#E7F6EF',
  negative: '#C81E1E',
  negativeTint: '#FDECEC',
  caution: '#B45309',
  cautionTint: '#FFF8E6',
  neutralFill: '#C9CCD3',
  backdrop: '#00000080',
};

/** One for each job, in order. They mark tiles and bars, and never colour text. */
export const JOB_COLORS = [
  '#EF7725',
  '#2F9E8F',
  '#6C7AE0',
  '#D9538F',
  '#C79A12',
  '#3B9AD9',
] as const;

/** Returns the `#RRGGBB` colour `hexColor` with an `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#1E1F22',
  surface: '#2B2D31',
  inputFill: '#383A40',
  border: '#3F4147',
  textPrimary: '#F2F3F5',
  textMuted: '#B5BAC1',
  accentText: '#F58A3F',
  accentTint: '#3E332D',
  positive: '#3DD68C',
  positiveTint: '#22372F',
  negative: '#FF7A7E',
  negativeTint: '#3F2A2D',
  caution: '#F0B232',
  cautionTint: '#3A3324',
  neutralFill: '#6D6F78',
  backdrop: '#000000A6',
};
