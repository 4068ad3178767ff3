import { hasRounding, overrideTerms } from '@/features/jobs/domain/terms';

import { calculatePay } from './calculatePay';
import type { PayInputs } from './pay.types';

/** Comparisons that explain a gross. None of them is part of it. */
export interface PayInsights {
  /** The gross less the gross without time-clock rounding. */
  roundingEffectCents: number;
}

export function calculatePayInsights(inputs: PayInputs): PayInsights {
  if (!hasRounding(inputs.job, inputs.range)) return { roundingEffectCents: 0 };
  const unrounded = calculatePay({
    ...inputs,
    job: overrideTerms(inputs.job, { roundingMinutes: 0 }),
  });
  return { roundingEffectCents: calculatePay(inputs).grossCents - unrounded.grossCents };
}
