import { type JobOption, jobOptionSchema } from './overtimeSettings.types';
import { getRuleSet } from './ruleSets';
import { getRuleSetUsage } from './ruleSetUsage';
import { listVariants } from './variants';

/** The options that change most paychecks of a region, so they are asked for with it. */
const OPTION_QUESTIONS = [
  { option: 'outsideHospitality', enablingAnswer: false },
  { option: 'restDayIncluded', enablingAnswer: true },
] as const;
export type OptionQuestion = (typeof OPTION_QUESTIONS)[number];

export function findOptionQuestion(ruleSetId: string): OptionQuestion | undefined {
  const { options } = getRuleSetUsage(getRuleSet(ruleSetId));
  return OPTION_QUESTIONS.find(({ option }) => options.includes(option));
}

/** True when pay under the rule set depends on a state or a variant. */
export function hasSubregions(ruleSetId: string): boolean {
  return getRuleSet(ruleSetId).isFederal === true || listVariants(ruleSetId).length > 0;
}

/** Returns `options` with `option` enabled or disabled, in the order of `jobOptionSchema`. */
export function setOption(
  options: readonly JobOption[],
  option: JobOption,
  isEnabled: boolean,
): JobOption[] {
  return jobOptionSchema.options.filter((name) =>
    name === option ? isEnabled : options.includes(name),
  );
}
