import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;

/** The limit in headers and footers, which do not scroll and must leave room for the content. */
export const PINNED_MAX_FONT_SCALE = 1.3;

/** Below this window width, divided by the font scale, rows and cards take their compact layout. */
const MIN_REGULAR_WIDTH = 370;

/** Below this window width, divided by the font scale, a row has room for one column of text. */
const MIN_MULTI_COLUMN_WIDTH = 270;

/** Limits the font scale of every `AppText` inside it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Returns the phone's font scale, up to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Returns whether the window, divided by the font scale, is narrower than `minWidth`. */
export function useIsNarrowerThan(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE) < minWidth;
}

export function useIsNarrow(): boolean {
  return useIsNarrowerThan(MIN_REGULAR_WIDTH);
}

export function useIsLargeText(): boolean {
  return useIsNarrowerThan(MIN_MULTI_COLUMN_WIDTH);
}
