import type { Job } from '@/features/jobs/domain/job.types';
import { toEpochDay } from '@/utils/calendarDate';

import { listJobPremiums } from '../rules/premiums';
import type { OvertimeTier, Premium, RuleSet } from '../rules/ruleSet.types';
import { createWageLookup, type WageLookup } from './wages';

/** A job and its rule set, prepared for calculation. The engine counts days since the epoch. */
export interface PayTerms {
  job: Job;
  ruleSet: RuleSet;
  getWage: WageLookup;
  premiumsByTier: Record<OvertimeTier, Premium[]>;
  holidays: Set<number>;
  specialHolidays: Set<number>;
  /** The minutes of the day at which a window or the workday starts or ends, in ascending order. */
  boundaryMinutes: number[];
}

function listBoundaryMinutes(job: Job, ruleSet: RuleSet): number[] {
  const { premiums, allowances = [], overtime } = ruleSet;
  const windows = [
    job.nightDifferential,
    job.weekendDifferential,
    job.holidayDifferential,
    overtime.nightWorkday?.window,
    ...[...premiums, ...allowances].map(({ window }) => window),
  ];
  const minutes = windows.flatMap((window) =>
    window ? [window.startMinute, window.endMinute] : [],
  );
  if (job.workdayStartMinute !== undefined) minutes.push(job.workdayStartMinute);
  return [...new Set(minutes)].sort((first, second) => first - second);
}

export function createPayTerms(job: Job, ruleSet: RuleSet): PayTerms {
  const premiums = listJobPremiums(ruleSet, job);
  const listTierPremiums = (tier: OvertimeTier): Premium[] =>
    premiums.filter(({ tiers }) => !tiers || tiers.includes(tier));
  return {
    job,
    ruleSet,
    getWage: createWageLookup(job, ruleSet),
    premiumsByTier: [listTierPremiums(0), listTierPremiums(1), listTierPremiums(2)],
    holidays: new Set(job.holidays.map(toEpochDay)),
    specialHolidays: new Set(job.specialHolidays.map(toEpochDay)),
    boundaryMinutes: listBoundaryMinutes(job, ruleSet),
  };
}
