import type { Job } from '@/features/jobs/domain/job.types';
import type { Differential, Terms } from '@/features/jobs/domain/terms.types';
import {
  type CombinedPremium,
  getOvertimeMultiplier,
  listJobPremiums,
  NO_PREMIUM,
} from '@/features/regions/domain/premiums';
import type { OvertimeTier, Premium, RuleSet } from '@/features/regions/domain/ruleSet.types';
import { toEpochDay } from '@/utils/calendarDate';
import { MINUTES_PER_DAY } from '@/utils/localTime';

import { createWageLookup, type WageLookup } from './wages';

/** A job and its rule set, prepared for calculation. The engine counts days since the epoch. */
export interface PayTerms {
  job: Job;
  /** The terms that decide overtime. */
  overtimeTerms: Terms;
  ruleSet: RuleSet;
  getWage: WageLookup;
  premiums: Premium[];
  /** Present when overtime is the only premium, so that a minute's tier decides its multiplier. */
  premiumByTier: Record<OvertimeTier, CombinedPremium> | undefined;
  hasDifferentials: boolean;
  holidays: Set<number>;
  specialHolidays: Set<number>;
  /** The times of day at which pay can change, in ascending order. Midnight, if any, is 1440. */
  boundaryMinutes: number[];
}

function hasOnlyOvertimePremiums({ premiums }: RuleSet): boolean {
  return premiums.every(({ reason }) => reason === undefined);
}

function listDifferentials(job: Job): Differential[] {
  return job.terms
    .flatMap((settings) => [
      settings.nightDifferential,
      settings.weekendDifferential,
      settings.holidayDifferential,
    ])
    .filter((differential) => differential !== undefined);
}

function listBoundaryMinutes(job: Job, { workdayStartMinute }: Terms, ruleSet: RuleSet): number[] {
  const { premiums, allowances = [], overtime } = ruleSet;
  const windows = [
    ...listDifferentials(job),
    overtime.nightWorkday?.window,
    ...[...premiums, ...allowances].map(({ window }) => window),
  ];
  const minutes = windows.flatMap((window) =>
    window ? [window.startMinute, window.endMinute] : [],
  );
  if (workdayStartMinute !== undefined) minutes.push(workdayStartMinute);
  if (minutes.length > 0 || !hasOnlyOvertimePremiums(ruleSet)) minutes.push(MINUTES_PER_DAY);
  return [...new Set(minutes)].sort((first, second) => first - second);
}

export function createPayTerms(job: Job, ruleSet: RuleSet): PayTerms {
  const [overtimeTerms] = job.terms;
  const getTierPremium = (tier: 1 | 2): CombinedPremium => ({
    multiplier: getOvertimeMultiplier(ruleSet, overtimeTerms, tier),
    reasons: [],
  });
  return {
    job,
    overtimeTerms,
    ruleSet,
    getWage: createWageLookup(job),
    premiums: listJobPremiums(ruleSet, overtimeTerms),
    premiumByTier: hasOnlyOvertimePremiums(ruleSet)
      ? [NO_PREMIUM, getTierPremium(1), getTierPremium(2)]
      : undefined,
    hasDifferentials: listDifferentials(job).length > 0,
    holidays: new Set(job.holidays.map(toEpochDay)),
    specialHolidays: new Set(job.specialHolidays.map(toEpochDay)),
    boundaryMinutes: listBoundaryMinutes(job, overtimeTerms, ruleSet),
  };
}
