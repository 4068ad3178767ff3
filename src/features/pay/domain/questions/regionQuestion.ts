import type { Job } from '@/features/jobs/domain/job.types';
import { getTerms } from '@/features/jobs/domain/terms';
import type { Terms } from '@/features/jobs/domain/terms.types';
import { findLegalMinimum } from '@/features/regions/domain/legalMinimum';
import { hasPublicHolidays } from '@/features/regions/domain/publicHolidays';
import type { Region } from '@/features/regions/domain/region.types';
import type { RegionAnswers } from '@/features/regions/domain/regionAnswers';
import {
  findOptionQuestion,
  hasSubregions,
  setOption,
} from '@/features/regions/domain/regionQuestions';
import { getRuleSet, listRuleSets } from '@/features/regions/domain/ruleSets';
import { findVariant, listVariants } from '@/features/regions/domain/variants';
import type { CalendarDate } from '@/utils/calendarDate';

import type { JobQuestion, QuestionContext } from './question.types';

type ReviewedRegion = Pick<Terms, 'ruleSetId' | 'variantId' | 'options'>;

/**
 * Corrects all the terms of `job` that are under `oldRuleSetId`: the user says where she has worked
 * all along. Of `region.options`, only the one that its rule set asks about is read.
 */
export function applyRegionReview(job: Job, oldRuleSetId: string, region: ReviewedRegion): Job {
  const { ruleSetId, variantId } = region;
  const option = findOptionQuestion(ruleSetId)?.option;
  const isEnabled = option !== undefined && region.options.includes(option);
  const [firstTerms, ...changes] = job.terms;
  const options = option ? setOption(firstTerms.options, option, isEnabled) : firstTerms.options;
  return {
    ...job,
    needsRegionReview: false,
    needsOptionAnswer: false,
    terms: [
      firstTerms.ruleSetId === oldRuleSetId
        ? { ...firstTerms, ruleSetId, variantId, options }
        : firstTerms,
      ...changes.map((change) => {
        if (change.ruleSetId !== oldRuleSetId) return change;
        const optionChanges = { ...change.optionChanges, ...(option && { [option]: isEnabled }) };
        return { ...change, ruleSetId, variantId, optionChanges };
      }),
    ],
    minimums: job.minimums.map((row) =>
      row.ruleSetId === oldRuleSetId ? { ...row, ruleSetId } : row,
    ),
  };
}

/** Lists the states or variants inside the rule set of `terms` that could change pay the most. */
function listCandidateRegions(terms: Terms, date: CalendarDate): Region[] {
  const { ruleSetId } = terms;
  const regions: Region[] = [
    ...listRuleSets()
      .filter(({ federalTableId }) => federalTableId === ruleSetId)
      .map(({ id }) => ({ ruleSetId: id })),
    ...listVariants(ruleSetId).map(({ id }) => ({ ruleSetId, variantId: id })),
  ];
  if (hasPublicHolidays(ruleSetId)) return regions;

  const getMinWageCents = (region: Region): number =>
    findLegalMinimum({ ...terms, ...region }, date)?.minWageCents ?? 0;
  return regions
    .sort((first, second) => getMinWageCents(first) - getMinWageCents(second))
    .filter((_, index) => index === 0 || index === regions.length - 1);
}

/** Returns the region of `job` on `date`, and which of its questions are unanswered. */
export function getRegionAnswers(job: Job, date: CalendarDate): RegionAnswers {
  const terms = getTerms(job, date);
  const { ruleSetId, variantId, options } = terms;
  const lacksState = getRuleSet(ruleSetId).variantKind === 'state' && !findVariant(terms);
  return {
    ruleSetId,
    variantId,
    options,
    needsRegionReview: lacksState || (job.needsRegionReview === true && hasSubregions(ruleSetId)),
    needsOptionAnswer: job.needsOptionAnswer && findOptionQuestion(ruleSetId) !== undefined,
  };
}

export function listRegionQuestions(context: QuestionContext): JobQuestion[] {
  const { job, shifts, calculateChangeCents } = context;
  const date = shifts.at(-1)?.date;
  if (!date) return [];
  const { needsRegionReview, needsOptionAnswer } = getRegionAnswers(job, date);
  if (!needsRegionReview && !needsOptionAnswer) return [];

  const terms = getTerms(job, date);
  const regions = needsRegionReview ? listCandidateRegions(terms, date) : [];
  const candidates = regions.map((region) => ({ ...terms, ...region }));
  const option = findOptionQuestion(terms.ruleSetId)?.option;
  if (option && needsOptionAnswer) {
    const options = setOption(terms.options, option, !terms.options.includes(option));
    candidates.push({ ...terms, options });
  }
  const answerChangesCents = candidates.map((region) =>
    calculateChangeCents(applyRegionReview(job, terms.ruleSetId, region)),
  );
  const amountCents = Math.max(...answerChangesCents.map(Math.abs));
  return [{ kind: 'region', date, amountCents, answerChangesCents }];
}
