import { allowsTipCredit } from './legalMinimum';
import { type JobOption, jobOptionSchema } from './overtimeSettings.types';
import type { RuleSet } from './ruleSet.types';

/** The inputs that can change pay under a rule set. Forms hide the others. */
export interface RuleSetUsage {
  options: JobOption[];
  usesRestDays: boolean;
  /** A job's own holiday differential needs holidays under any rule set. */
  usesHolidays: boolean;
  usesSpecialHolidays: boolean;
  usesContractOvertime: boolean;
  usesDailyThreshold: boolean;
  usesTipCredit: boolean;
}

export function getRuleSetUsage(ruleSet: RuleSet): RuleSetUsage {
  const { overtime, premiums } = ruleSet;
  const thresholds = [
    overtime.daily,
    overtime.weekly,
    overtime.consecutive,
    overtime.tier2?.threshold,
  ];
  const usedOptions = new Set([
    ...thresholds.flatMap((threshold) => threshold ?? []).map(({ option }) => option),
    ...premiums.flatMap(({ options = [], withoutOption }) => [...options, withoutOption]),
  ]);
  if (ruleSet.hasHospitalityOnlyTipCredit) usedOptions.add('outsideHospitality');
  if (ruleSet.hasSplitShiftPremium) usedOptions.add('voluntarySplitShifts');
  if (ruleSet.paidRestDayRatio) usedOptions.add('restDayIncluded');
  return {
    options: jobOptionSchema.options.filter((option) => usedOptions.has(option)),
    usesRestDays: premiums.some((premium) => premium.isRestDay),
    usesHolidays: premiums.some((premium) => premium.isHoliday) || ruleSet.holidayPay !== undefined,
    usesSpecialHolidays: premiums.some((premium) => premium.isSpecialHoliday),
    usesContractOvertime: overtime.isContractual === true,
    usesDailyThreshold: overtime.daily !== undefined,
    usesTipCredit: allowsTipCredit(ruleSet.id),
  };
}
