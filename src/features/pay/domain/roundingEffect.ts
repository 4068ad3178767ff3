import { overrideTerms } from '@/features/jobs/domain/terms';

import { calculatePay } from './calculatePay';
import type { PayInputs } from './pay.types';

/** Returns the gross less the gross without time-clock rounding. */
export function calculateRoundingEffectCents(inputs: PayInputs): number {
  const job = overrideTerms(inputs.job, { roundingMinutes: 0 });
  return calculatePay(inputs).grossCents - calculatePay({ ...inputs, job }).grossCents;
}
