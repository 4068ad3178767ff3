import type { ColorName } from './colors';

export type Tone = 'accent' | 'positive' | 'negative' | 'caution';

export const TONES: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  accent: { foreground: 'accentText', background: 'accentTint' },
  positive: { foreground: 'positive', background: 'positiveTint' },
  negative: { foreground: 'negative', background: 'negativeTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
};
