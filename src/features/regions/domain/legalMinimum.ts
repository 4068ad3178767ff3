import type { CalendarDate } from '@/utils/calendarDate';
import { memoizeByKey } from '@/utils/memoize';

import { LOCAL_MINIMUMS } from './data/localMinimums';
import { REDUCED_MINIMUMS } from './data/reducedMinimums';
import { STANDARD_MINIMUMS } from './data/standardMinimums';
import { getTableId, parseSeries } from './dataTables';
import type { MinimumTerms } from './region.types';
import { getRuleSet } from './ruleSets';

interface MinimumWage {
  minWageCents: number;
  /** Undefined where tips may not count toward the minimum. */
  minCashWageCents: number | undefined;
}

interface MinimumRow extends MinimumWage {
  effectiveFrom: CalendarDate;
  outdatedFrom: CalendarDate | undefined;
}

/** The dates for which the tables have a job's own minimum. */
interface MinimumCoverage {
  effectiveFrom: CalendarDate;
  /** The day on which a figure that the tables lack is expected. */
  outdatedFrom: CalendarDate | undefined;
}

function parseCents(amount: string): number {
  return Math.round(Number(amount) * 100);
}

const listRows = memoizeByKey((seriesId: string): readonly MinimumRow[] =>
  [STANDARD_MINIMUMS, LOCAL_MINIMUMS, REDUCED_MINIMUMS]
    .flatMap((table) => parseSeries(table, seriesId))
    .map(([effectiveFrom = '', minWage = '', minCashWage, outdatedFrom]) => ({
      effectiveFrom,
      minWageCents: parseCents(minWage),
      minCashWageCents: minCashWage ? parseCents(minCashWage) : undefined,
      outdatedFrom,
    })),
);

function listStandardRows({ ruleSetId, tipped }: MinimumTerms): readonly MinimumRow[] {
  const tableId = getTableId(ruleSetId);
  const tippedSeriesId = `${tableId}:tipped`;
  return listRows(tipped && tippedSeriesId in STANDARD_MINIMUMS ? tippedSeriesId : tableId);
}

function getVariantSeriesId({ ruleSetId, variantId = '' }: MinimumTerms): string {
  return `${getTableId(ruleSetId)}/${variantId}`;
}

function findRow(rows: readonly MinimumRow[], date: CalendarDate): MinimumRow | undefined {
  return rows.findLast(({ effectiveFrom }) => effectiveFrom <= date);
}

function removeTipCredit({ minWageCents }: MinimumWage): MinimumWage {
  return { minWageCents, minCashWageCents: undefined };
}

/** Before a state's first row the federal one applies, with a tip credit only if both have one. */
function findStandardMinimum(terms: MinimumTerms, date: CalendarDate): MinimumWage | undefined {
  const rows = listStandardRows(terms);
  const { federalTableId } = getRuleSet(terms.ruleSetId);
  const row = findRow(rows, date);
  if (row || !federalTableId) return row;

  const federalRow = findRow(listRows(federalTableId), date);
  const hasTipCredit = rows[0]?.minCashWageCents !== undefined;
  return federalRow && !hasTipCredit ? removeTipCredit(federalRow) : federalRow;
}

function combineMinimums(standard: MinimumWage, local: MinimumWage): MinimumWage {
  return {
    minWageCents: Math.max(standard.minWageCents, local.minWageCents),
    minCashWageCents:
      standard.minCashWageCents === undefined || local.minCashWageCents === undefined
        ? undefined
        : Math.max(standard.minCashWageCents, local.minCashWageCents),
  };
}

function findRegionMinimum(terms: MinimumTerms, date: CalendarDate): MinimumWage | undefined {
  const standard = findStandardMinimum(terms, date);
  const variantSeriesId = getVariantSeriesId(terms);
  const variantRow = findRow(listRows(variantSeriesId), date);
  return standard && variantRow && variantSeriesId in LOCAL_MINIMUMS
    ? combineMinimums(standard, variantRow)
    : (variantRow ?? standard);
}

/** Returns the bundled minimum on `date`, or undefined where the tables have none. */
export function findLegalMinimum(terms: MinimumTerms, date: CalendarDate): MinimumWage | undefined {
  const minimum = findRegionMinimum(terms, date);
  if (!minimum) return undefined;

  const isIndustryExcluded =
    getRuleSet(terms.ruleSetId).hasHospitalityOnlyTipCredit &&
    terms.options.includes('outsideHospitality');
  return terms.tipped && !isIndustryExcluded ? minimum : removeTipCredit(minimum);
}

/** Returns the dates that every series behind the minimum covers, or undefined with no series. */
export function findMinimumCoverage(terms: MinimumTerms): MinimumCoverage | undefined {
  const variantSeriesId = getVariantSeriesId(terms);
  const series = [listRows(variantSeriesId)];
  if (!(variantSeriesId in REDUCED_MINIMUMS)) series.push(listStandardRows(terms));

  const firstDates = series.flatMap((rows) => rows[0]?.effectiveFrom ?? []).sort();
  const outdatedDates = series.flatMap((rows) => rows.at(-1)?.outdatedFrom ?? []).sort();
  const effectiveFrom = firstDates.at(-1);
  return effectiveFrom ? { effectiveFrom, outdatedFrom: outdatedDates[0] } : undefined;
}

/** Lists the dates on which `findLegalMinimum` can change for `terms`, in no order. */
export function listLegalMinimumDates(terms: MinimumTerms): CalendarDate[] {
  const { federalTableId } = getRuleSet(terms.ruleSetId);
  return [
    ...(federalTableId ? listRows(federalTableId) : []),
    ...listStandardRows(terms),
    ...listRows(getVariantSeriesId(terms)),
  ].map(({ effectiveFrom }) => effectiveFrom);
}

/** True where the rule set's own minimum lets tips count toward it. */
export function allowsTipCredit(ruleSetId: string): boolean {
  return listRows(getTableId(ruleSetId)).some((row) => row.minCashWageCents !== undefined);
}
