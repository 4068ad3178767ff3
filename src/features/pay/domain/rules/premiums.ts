import { toEpochDay } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

import { isInTimeWindow } from '../timeWindow';
import type {
  OvertimeTier,
  Premium,
  PremiumCondition,
  PremiumReason,
  RuleSet,
} from './ruleSet.types';
import { createOvertimePremium, MONDAY } from './ruleSetParts';
import type { OvertimeSettings } from './thresholds';

/** The facts about a worked minute that a `PremiumCondition` can test. */
export interface MinuteFacts {
  tier: OvertimeTier;
  epochDay: number;
  weekday: number;
  minuteOfDay: number | undefined;
  isHoliday: boolean;
  isSpecialHoliday: boolean;
  isRestDay: boolean;
}

export interface CombinedPremium {
  multiplier: number;
  /** The reasons of the premiums that contributed to `multiplier`. */
  reasons: readonly PremiumReason[];
}

/** Lists the premiums that the job's options enable, its contract overtime included. */
export function listJobPremiums(ruleSet: RuleSet, job: OvertimeSettings): Premium[] {
  const premiums = ruleSet.premiums.filter(
    ({ options = [], withoutOption }) =>
      options.every((option) => job.options.includes(option)) &&
      !(withoutOption && job.options.includes(withoutOption)),
  );
  return ruleSet.overtime.isContractual && job.contractOvertime
    ? [createOvertimePremium(1, job.contractOvertime.multiplier), ...premiums]
    : premiums;
}

function isFlagMet(expected: boolean | undefined, actual: boolean): boolean {
  return expected === undefined || expected === actual;
}

/** Tests every field of `condition` except the job options, which `listJobPremiums` applies. */
export function isConditionMet(condition: PremiumCondition, facts: MinuteFacts): boolean {
  const { tiers, weekdays, window, effectiveFrom } = condition;
  const { isHoliday, isSpecialHoliday, isRestDay } = facts;
  return (
    (!tiers || tiers.includes(facts.tier)) &&
    (!weekdays || weekdays.includes(facts.weekday)) &&
    (!window || isInTimeWindow(facts.minuteOfDay, window)) &&
    isFlagMet(condition.isHoliday, isHoliday) &&
    isFlagMet(condition.isSpecialHoliday, isSpecialHoliday) &&
    isFlagMet(condition.isRestDay, isRestDay) &&
    isFlagMet(condition.isPremiumDay, isHoliday || isSpecialHoliday || isRestDay) &&
    (!effectiveFrom || toEpochDay(effectiveFrom) <= facts.epochDay)
  );
}

export function combinePremiums(premiums: readonly Premium[], facts: MinuteFacts): CombinedPremium {
  const matches = premiums.filter((premium) => isConditionMet(premium, facts));
  const [highest] = matches
    .filter(({ operation }) => operation === 'max')
    .sort((first, second) => second.value - first.value);
  const addends = matches.filter(({ operation }) => operation === 'add');
  const factors = matches.filter(({ operation }) => operation === 'multiply');
  const sum = (highest?.value ?? 1) + sumBy(addends, ({ value }) => value);
  return {
    multiplier: factors.reduce((product, { value }) => product * value, sum),
    reasons: [highest, ...addends, ...factors]
      .map((premium) => premium?.reason)
      .filter((reason) => reason !== undefined),
  };
}

/** Returns what overtime of `tier` pays in the daytime of an ordinary weekday. */
export function getOvertimeMultiplier(
  ruleSet: RuleSet,
  job: OvertimeSettings,
  tier: 1 | 2,
): number {
  return combinePremiums(listJobPremiums(ruleSet, job), {
    tier,
    epochDay: toEpochDay(ruleSet.rulesDate),
    weekday: MONDAY,
    minuteOfDay: undefined,
    isHoliday: false,
    isSpecialHoliday: false,
    isRestDay: false,
  }).multiplier;
}
