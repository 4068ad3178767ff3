/** Why some of a difference is not counted. */
export type AdjustmentKind =
  /** The stub lists service charges, which are wages, as tips. */
  | 'serviceCharge'
  /** The differences in wages and in tips cancel. */
  | 'reclassified'
  /** The stub before paid the top-up of a workweek that the two periods share. */
  | 'earlierTopUp'
  /** The stub has tips beyond the logged ones, and they cover the top-up. */
  | 'unloggedTips'
  /** The pay for the minutes by which a phone and a time clock differ. */
  | 'clockDifference'
  | 'rounding';

export interface Adjustment {
  kind: AdjustmentKind;
  /** Added to the difference: positive when it reduces a shortage. */
  amountCents: number;
}

/** One amount of a stub beside the expected one. */
export interface ComparedPart {
  /** `paycheck` is wages and tips together, for a stub whose tips owed were left blank. */
  kind: 'wages' | 'tips' | 'paycheck';
  stubCents: number;
  expectedCents: number;
  /**
   * How much is known of `expectedCents`. Against a `lowerBound` only a shortage counts, and
   * against an `unknown` amount nothing does.
   */
  certainty: 'exact' | 'lowerBound' | 'unknown';
  adjustments: Adjustment[];
}

export interface ComparedTime {
  stubMinutes: number;
  expectedMinutes: number;
}

/** A fact that only the user knows, and that decides how the stub is read. */
export interface StubQuestion {
  /** The field of the stub, or of the job, that stores the answer. */
  kind: 'disputesTips' | 'isOtherPayLogged' | 'isMealDeductionListed';
  amountCents: number;
  answer: boolean | undefined;
}

/** Why a stub cannot be called a match. */
export type UncheckedReason =
  | 'damagedRecords'
  | 'unknownHours'
  | 'unsplitTips'
  | 'pendingTipOut'
  | 'missingTipTerm'
  | 'unclassifiedTips'
  /** The gross is too high, and may include tips taken home that hide a shortage. */
  | 'blankTipsReceived'
  /** The gross is too high, and may include a distance reimbursement that hides a shortage. */
  | 'blankOtherPay'
  /** The expected tips are reduced by the job's card fee, which its state forbids. */
  | 'forbiddenCardFee'
  | 'differentHours'
  | 'stubQuestion'
  /** One of the period's open questions can change the expected pay. */
  | 'openQuestion';

export interface StubComparison {
  /**
   * `matchSoFar`: the amounts that were compared agree, but `uncheckedReasons` is not empty.
   * `inconclusive`: nothing is known to be short, but the wages could not be confirmed.
   */
  outcome: 'match' | 'matchSoFar' | 'inconclusive' | 'short' | 'over';
  /** The wages or the whole paycheck, and then the tips on the check if the stub gives them. */
  parts: [ComparedPart] | [ComparedPart, ComparedPart];
  /** The sum of the shortages of `parts`. An excess in one part cancels nothing. */
  unpaidCents: number;
  overpaidCents: number;
  workedTime: ComparedTime | undefined;
  overtime: ComparedTime | undefined;
  /** The questions that apply to the stub, answered or not. */
  questions: StubQuestion[];
  uncheckedReasons: UncheckedReason[];
}
