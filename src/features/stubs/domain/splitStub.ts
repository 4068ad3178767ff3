import type { Job } from '@/features/jobs/domain/job.types';
import { sumBy } from '@/utils/collections';

import { addAdjustment, getBalanceCents, getUnpaidCents } from './comparedPart';
import type { ComparedPart, StubQuestion } from './comparison.types';
import type { Paycheck } from './paycheck.types';
import { OMISSIBLE_LINE_KINDS } from './payrollError.types';
import type { Stub } from './stub.types';
import { isWithinRounding } from './tolerance';

export interface StubInputs {
  job: Job;
  stub: Stub;
  paycheck: Paycheck;
  /** True when records that the paycheck depends on cannot be read. */
  hasDamagedRecords: boolean;
  /** True when the wages depend on a shift of unknown length. */
  hasUnknownHours: boolean;
}

interface StubParts {
  wages: ComparedPart;
  tips: ComparedPart | undefined;
}

type GrossAmounts = Pick<
  Stub,
  'grossCents' | 'tipsOwedCents' | 'tipsReceivedCents' | 'unclassifiedTipsCents' | 'otherPayCents'
>;

export function getStubTipsCents(stub: GrossAmounts): number {
  const { tipsOwedCents = 0, tipsReceivedCents = 0, unclassifiedTipsCents = 0 } = stub;
  return tipsOwedCents + tipsReceivedCents + unclassifiedTipsCents;
}

/** Returns the gross less the tips and other pay that were typed. */
export function getStubWagesCents(stub: GrossAmounts): number {
  return stub.grossCents - getStubTipsCents(stub) - (stub.otherPayCents ?? 0);
}

/** Returns true when nothing separates the tips on the check from the wages. */
export function areTipsOwedBlank(stub: GrossAmounts): boolean {
  return stub.tipsOwedCents === undefined && stub.unclassifiedTipsCents === undefined;
}

/** Returns how much of the stub's other pay can be expected wages, such as leave or a commission. */
function getOtherPayOverlapCents({ stub, paycheck }: StubInputs): number {
  const lines = paycheck.wages.lines.filter((line) =>
    OMISSIBLE_LINE_KINDS.some((kind) => kind === line.kind),
  );
  return Math.min(
    stub.otherPayCents ?? 0,
    sumBy(lines, ({ amountCents }) => amountCents),
  );
}

/** Lists the questions that decide which amounts are compared as wages. */
export function listWageQuestions(inputs: StubInputs): StubQuestion[] {
  const questions: StubQuestion[] = [
    {
      kind: 'isOtherPayLogged',
      amountCents: getOtherPayOverlapCents(inputs),
      answer: inputs.stub.isOtherPayLogged,
    },
    {
      kind: 'isMealDeductionListed',
      amountCents: inputs.paycheck.wages.mealDeductionCents,
      answer: inputs.job.isMealDeductionListed,
    },
  ];
  return questions.filter(({ amountCents }) => amountCents > 0);
}

function areTipsOwedKnown({ paycheck: { tips }, hasDamagedRecords }: StubInputs): boolean {
  return !tips.missingTerm && !tips.hasUnsplitTips && !tips.hasPendingTipOut && !hasDamagedRecords;
}

function compareWages(inputs: StubInputs): ComparedPart {
  const { job, stub, paycheck } = inputs;
  const mayIncludeTips = areTipsOwedBlank(stub);
  const tipsOwedCents = mayIncludeTips ? paycheck.tips.owedCents : 0;
  const mealCents = job.isMealDeductionListed ? paycheck.wages.mealDeductionCents : 0;
  const expectedCents = paycheck.wages.grossCents + mealCents + tipsOwedCents;

  // Until the user answers, the reading that is closer to `expectedCents` applies.
  const wagesCents = getStubWagesCents(stub);
  const overlapCents = getOtherPayOverlapCents(inputs);
  const isOtherPayLogged = stub.isOtherPayLogged ?? expectedCents - wagesCents > overlapCents / 2;

  const tipCertainty = mayIncludeTips && !areTipsOwedKnown(inputs) ? 'lowerBound' : 'exact';
  return {
    kind: tipsOwedCents > 0 ? 'paycheck' : 'wages',
    stubCents: wagesCents + (isOtherPayLogged ? overlapCents : 0),
    expectedCents,
    certainty: inputs.hasDamagedRecords || inputs.hasUnknownHours ? 'unknown' : tipCertainty,
    adjustments: [],
  };
}

function compareTips(inputs: StubInputs): ComparedPart | undefined {
  const stubCents = inputs.stub.tipsOwedCents;
  const expectedCents = inputs.paycheck.tips.owedCents;
  if (stubCents === undefined || stubCents + expectedCents === 0) return undefined;
  const certainty = areTipsOwedKnown(inputs) ? 'exact' : 'unknown';
  return { kind: 'tips', stubCents, expectedCents, certainty, adjustments: [] };
}

/** Splits a stub into wages and tips, and moves between them what it only classes differently. */
export function splitStub(inputs: StubInputs): StubParts {
  let wages = compareWages(inputs);
  let tips = compareTips(inputs);
  if (!tips) return { wages, tips };

  const serviceChargeCents = Math.min(
    Math.max(0, getBalanceCents(tips)),
    getUnpaidCents(wages),
    inputs.paycheck.wages.serviceChargeCents,
  );
  wages = addAdjustment(wages, 'serviceCharge', serviceChargeCents);
  tips = addAdjustment(tips, 'serviceCharge', -serviceChargeCents);

  const { currency } = inputs.job;
  const tipBalanceCents = getBalanceCents(tips);
  const areDifferencesCancelling =
    wages.certainty === 'exact' &&
    tips.certainty === 'exact' &&
    !isWithinRounding(tipBalanceCents, currency) &&
    isWithinRounding(getBalanceCents(wages) + tipBalanceCents, currency);
  if (!areDifferencesCancelling) return { wages, tips };
  return {
    wages: addAdjustment(wages, 'reclassified', tipBalanceCents),
    tips: addAdjustment(tips, 'reclassified', -tipBalanceCents),
  };
}
