import type { StubComparison } from '@/features/stubs/domain/comparison.types';
import type { Tone } from '@/theme/tones';

/** Only a stub that was checked whole is green. */
export const OUTCOME_TONES: Record<StubComparison['outcome'], Tone> = {
  match: 'positive',
  matchSoFar: 'caution',
  inconclusive: 'caution',
  short: 'negative',
  over: 'accent',
};
