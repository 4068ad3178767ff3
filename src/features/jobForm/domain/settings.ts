import { getSchedulePeriod } from '@/features/jobs/domain/payPeriod';
import { type TermName, type Terms, termsSchema } from '@/features/jobs/domain/terms.types';
import { getRuleSet } from '@/features/regions/domain/ruleSets';

/** The terms that make up each setting. They change together. */
const SETTING_TERMS = {
  region: ['ruleSetId', 'variantId'],
  tipped: ['tipped'],
  paySchedule: ['paySchedule'],
  workweek: ['workweekStartDay'],
  workday: ['workdayStartMinute'],
  contractOvertime: ['contractOvertime'],
  rounding: ['roundingMinutes', 'roundingMode'],
  autoMealBreak: ['autoMealBreak'],
  nightDifferential: ['nightDifferential'],
  weekendDifferential: ['weekendDifferential'],
  holidayDifferential: ['holidayDifferential'],
  mealDeduction: ['mealDeductionCents'],
  wageSupplement: ['wageSupplementPercent'],
  commission: ['commission'],
  deliveryRate: ['deliveryRateCents'],
  distanceRate: ['distanceRate'],
  tipPaymentMethod: ['tipPaymentMethod'],
  tipOutSource: ['tipOutSource'],
  cardFee: ['cardFeePercent'],
} satisfies Record<string, TermName[]>;

export type SettingName = keyof typeof SETTING_TERMS;
export const SETTING_NAMES = Object.keys(SETTING_TERMS) as SettingName[];

/** The monthly period of this date starts on the anchor's own day, even the 31st. */
const ANCHOR_REFERENCE_DATE = '2000-01-31';

export function listSettingTerms(name: SettingName): TermName[] {
  return SETTING_TERMS[name];
}

export function pickSetting(terms: Terms, name: SettingName): Partial<Terms> {
  return Object.fromEntries(listSettingTerms(name).map((termName) => [termName, terms[termName]]));
}

/** Returns equal text for values with the same effect, such as anchors that are a period apart. */
export function serializeSetting(terms: Terms, name: SettingName): string {
  const { paySchedule, roundingMinutes, roundingMode } = terms;
  const isWorkweekAnchor = getRuleSet(terms.ruleSetId).workweekDays === 14;
  const periodAnchor = isWorkweekAnchor
    ? paySchedule.periodAnchor
    : getSchedulePeriod(paySchedule, ANCHOR_REFERENCE_DATE).start;
  const normalizedTerms = termsSchema.parse({
    ...terms,
    paySchedule: { ...paySchedule, periodAnchor },
    roundingMode: roundingMinutes === 0 ? 'nearest' : roundingMode,
    wageSupplementPercent: terms.wageSupplementPercent ?? 0,
    cardFeePercent: terms.cardFeePercent ?? 0,
  });
  return JSON.stringify(pickSetting(normalizedTerms, name));
}
