import type { OpenQuestion } from '@/features/pay/domain/questions/question.types';
import { sumBy } from '@/utils/collections';

import {
  addAdjustment,
  getBalanceCents,
  getOverpaidCents,
  getUnpaidCents,
  isPartChecked,
} from './comparedPart';
import type {
  ComparedPart,
  StubComparison,
  StubQuestion,
  UncheckedReason,
} from './comparison.types';
import { isForbiddenCardFee } from './periodTips';
import { getStubTipsCents, listWageQuestions, splitStub, type StubInputs } from './splitStub';
import {
  compareOvertime,
  compareWorkedTime,
  getClockDifferenceCents,
  hasDifferentHours,
} from './stubHours';
import { isWithinRounding } from './tolerance';

interface ComparisonInputs extends StubInputs {
  /** Wages overpaid on the stub just before, up to the top-up of the workweek that both share. */
  earlierTopUpCents: number;
  openQuestions: readonly OpenQuestion[];
}

/** Adjusts `wages` toward a balance of 0 by the pay for a clock difference in that direction. */
function applyClockDifference(wages: ComparedPart, inputs: StubInputs): ComparedPart {
  const clockCents = getClockDifferenceCents(inputs);
  const amountCents =
    clockCents > 0
      ? Math.min(clockCents, getUnpaidCents(wages))
      : Math.max(clockCents, -getOverpaidCents(wages));
  return addAdjustment(wages, 'clockDifference', amountCents);
}

function applyRounding(part: ComparedPart, currency: string): ComparedPart {
  const balanceCents = getBalanceCents(part);
  if (part.certainty === 'unknown' || !isWithinRounding(balanceCents, currency)) return part;
  return addAdjustment(part, 'rounding', -balanceCents);
}

/** Reduces unpaid `wages` by what already covers the period's tip-dependent top-up. */
function applyTopUpCredits(
  wages: ComparedPart,
  { job, stub, paycheck, earlierTopUpCents }: ComparisonInputs,
): { wages: ComparedPart; questions: StubQuestion[] } {
  const limitCents = Math.min(getUnpaidCents(wages), paycheck.wages.tipDependentTopUpCents);
  const earlierCents = Math.min(limitCents, earlierTopUpCents);
  const creditedWages = addAdjustment(wages, 'earlierTopUp', earlierCents);

  const tipsMovedToWagesCents = sumBy(wages.adjustments, ({ amountCents }) => amountCents);
  const unloggedCents = getStubTipsCents(stub) - tipsMovedToWagesCents - paycheck.tips.loggedCents;
  const coveredCents = Math.min(limitCents - earlierCents, unloggedCents);
  if (coveredCents <= 0 || isWithinRounding(getUnpaidCents(creditedWages), job.currency)) {
    return { wages: creditedWages, questions: [] };
  }
  return {
    wages: addAdjustment(creditedWages, 'unloggedTips', stub.disputesTips ? 0 : coveredCents),
    questions: [{ kind: 'disputesTips', amountCents: unloggedCents, answer: stub.disputesTips }],
  };
}

/** Lists the signed changes in the gross under the answers to `question` that can lower it. */
function listAnswerChangesCents(question: OpenQuestion): number[] {
  if (question.kind === 'workday') return [question.amountCents];
  return question.kind === 'region' ? (question.answerChangesCents ?? []) : [];
}

/** Leaves short `wages` unchecked when an answer to an open question makes them right. */
function applyOpenQuestions(
  wages: ComparedPart,
  { job, openQuestions }: ComparisonInputs,
): ComparedPart {
  const unpaidCents = getUnpaidCents(wages);
  const mayBeRight = openQuestions
    .flatMap(listAnswerChangesCents)
    .some((changeCents) => isWithinRounding(unpaidCents + changeCents, job.currency));
  return unpaidCents > 0 && mayBeRight ? { ...wages, certainty: 'unknown' } : wages;
}

function isUnanswered({ answer }: StubQuestion): boolean {
  return answer === undefined;
}

function listUncheckedReasons(
  inputs: ComparisonInputs,
  wages: ComparedPart,
  questions: readonly StubQuestion[],
): UncheckedReason[] {
  const { unclassifiedTipsCents, tipsReceivedCents, otherPayCents } = inputs.stub;
  const { tips, reimbursementCents } = inputs.paycheck;
  const mayHideTipsReceived =
    tipsReceivedCents === undefined && !unclassifiedTipsCents && tips.takenHomeCents > 0;
  const mayHideReimbursement = otherPayCents === undefined && reimbursementCents > 0;
  const conditions: [UncheckedReason, boolean][] = [
    ['damagedRecords', inputs.hasDamagedRecords],
    ['unknownHours', inputs.hasUnknownHours],
    ['unsplitTips', tips.hasUnsplitTips],
    ['pendingTipOut', tips.hasPendingTipOut],
    ['missingTipTerm', tips.missingTerm !== undefined],
    [
      'unclassifiedTips',
      unclassifiedTipsCents !== undefined && unclassifiedTipsCents + tips.owedCents > 0,
    ],
    ['blankTipsReceived', mayHideTipsReceived && getOverpaidCents(wages) > 0],
    ['blankOtherPay', mayHideReimbursement && getOverpaidCents(wages) > 0],
    ['forbiddenCardFee', tips.lines.some((line) => isForbiddenCardFee(inputs.job, line))],
    ['differentHours', getBalanceCents(wages) === 0 && hasDifferentHours(inputs)],
    ['stubQuestion', questions.some(isUnanswered)],
    ['openQuestion', inputs.openQuestions.length > 0],
  ];
  return conditions.filter(([, applies]) => applies).map(([reason]) => reason);
}

function getOutcome(comparison: Omit<StubComparison, 'outcome'>): StubComparison['outcome'] {
  const [wages] = comparison.parts;
  if (comparison.unpaidCents > 0) return 'short';
  if (!isPartChecked(wages) || comparison.questions.some(isUnanswered)) return 'inconclusive';
  if (comparison.uncheckedReasons.includes('blankTipsReceived')) return 'inconclusive';
  if (comparison.uncheckedReasons.includes('blankOtherPay')) return 'inconclusive';
  if (comparison.overpaidCents > 0) return 'over';
  return comparison.uncheckedReasons.length > 0 ? 'matchSoFar' : 'match';
}

/** Compares a stub with the expected paycheck. docs/pay-rules.md gives the steps. */
export function compareStub(inputs: ComparisonInputs): StubComparison {
  const { job } = inputs;
  const split = splitStub(inputs);
  const credited = applyTopUpCredits(split.wages, inputs);
  const roundedWages = applyRounding(applyClockDifference(credited.wages, inputs), job.currency);
  const wages = applyOpenQuestions(roundedWages, inputs);
  const parts: StubComparison['parts'] = split.tips
    ? [wages, applyRounding(split.tips, job.currency)]
    : [wages];
  const questions = [...listWageQuestions(inputs), ...credited.questions];
  const comparison = {
    parts,
    unpaidCents: sumBy(parts, getUnpaidCents),
    overpaidCents: sumBy(parts, getOverpaidCents),
    workedTime: compareWorkedTime(inputs),
    overtime: compareOvertime(inputs),
    questions,
    uncheckedReasons: listUncheckedReasons(inputs, wages, questions),
  };
  return { ...comparison, outcome: getOutcome(comparison) };
}
