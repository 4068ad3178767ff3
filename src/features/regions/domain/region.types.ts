import type { JobOption } from './overtimeSettings.types';

/** Selects a job's rule set and its rows of the minimum and holiday tables. */
export interface Region {
  ruleSetId: string;
  variantId?: string;
}

/** The terms of a job that its legal minimum depends on. */
export interface MinimumTerms extends Region {
  tipped: boolean;
  options: readonly JobOption[];
}
