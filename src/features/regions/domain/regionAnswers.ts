import type { JobOption } from './overtimeSettings.types';
import type { Region } from './region.types';
import {
  findOptionQuestion,
  hasSubregions,
  type OptionQuestion,
  setOption,
} from './regionQuestions';
import { getRuleSet } from './ruleSets';
import { listVariants } from './variants';

/** What the user has said about where she works. */
export interface RegionAnswers extends Region {
  options: JobOption[];
  /** True until she has chosen her state or variant, where the rule set has any. */
  needsRegionReview: boolean;
  /** True while `options` holds only a default for the rule set's option question. */
  needsOptionAnswer?: boolean;
}

/** Returns the answers of a new job whose rule set was proposed from the phone's settings. */
export function createRegionAnswers(ruleSetId: string): RegionAnswers {
  return {
    ruleSetId,
    options: [],
    needsRegionReview: hasSubregions(ruleSetId),
    needsOptionAnswer: findOptionQuestion(ruleSetId) !== undefined,
  };
}

/** True when federal rules only stand in for a state that the user has not chosen. */
export function isRegionMissing(answers: Omit<RegionAnswers, 'options'>): boolean {
  return answers.needsRegionReview && getRuleSet(answers.ruleSetId).isFederal === true;
}

export function selectRegion(
  answers: RegionAnswers,
  { ruleSetId, variantId }: Region,
): RegionAnswers {
  const needsRegionReview = !variantId && listVariants(ruleSetId).length > 0;
  const { needsOptionAnswer } =
    ruleSetId === answers.ruleSetId ? answers : createRegionAnswers(ruleSetId);
  return { ...answers, ruleSetId, variantId, needsRegionReview, needsOptionAnswer };
}

export function selectVariant(
  answers: RegionAnswers,
  variantId: string | undefined,
): RegionAnswers {
  return { ...answers, variantId, needsRegionReview: false };
}

export function answerOptionQuestion(
  answers: RegionAnswers,
  { option, enablingAnswer }: OptionQuestion,
  answer: boolean,
): RegionAnswers {
  const options = setOption(answers.options, option, answer === enablingAnswer);
  return { ...answers, options, needsOptionAnswer: false };
}
