import { calendarDateSchema, countDaysBetween, getYear } from '@/utils/calendarDate';

import { FIRST_HOLIDAY_YEAR, LAST_HOLIDAY_YEAR, PUBLIC_HOLIDAYS } from './data/holidays';
import { LOCAL_MINIMUMS } from './data/localMinimums';
import { REDUCED_MINIMUMS } from './data/reducedMinimums';
import { STANDARD_MINIMUMS } from './data/standardMinimums';
import { getTableId, parseSeries } from './dataTables';
import { hasPublicHolidays } from './publicHolidays';
import { listRuleSets } from './ruleSets';
import { getRuleSetUsage } from './ruleSetUsage';

const MINIMUMS = { ...STANDARD_MINIMUMS, ...LOCAL_MINIMUMS, ...REDUCED_MINIMUMS };
const TABLES = [
  ['minimum', MINIMUMS],
  ['holiday', PUBLIC_HOLIDAYS],
];
const MAX_ANNUAL_GAP_DAYS = 400;

/** Lists the ids of the series of `table` that have a row for which `predicate` holds. */
function findSeriesIds(table, predicate) {
  return Object.keys(table).filter((seriesId) => parseSeries(table, seriesId).some(predicate));
}

describe.each(TABLES)('the %s table', (_name, table) => {
  it('names each series after the table id of a rule set', () => {
    const tableIds = listRuleSets().map(({ id }) => getTableId(id));
    const isKnown = (seriesId) => tableIds.includes(seriesId.replace(/(:tipped|\/[a-z\d-]+)$/, ''));

    expect(Object.keys(table).filter((seriesId) => !isKnown(seriesId))).toEqual([]);
  });

  it('starts each row with a calendar date', () => {
    expect(findSeriesIds(table, ([date]) => !calendarDateSchema.safeParse(date).success)).toEqual(
      [],
    );
  });

  it('orders each series oldest first, with no date twice', () => {
    expect(findSeriesIds(table, ([date], index, rows) => date <= rows[index - 1]?.[0])).toEqual([]);
  });
});

describe('minimums', () => {
  it('have amounts with two decimals', () => {
    const pattern = /^[\d-]{10},\d+\.\d\d(,(\d+\.\d\d)?(,\d{4}-\d\d-\d\d)?)?$/;

    expect(findSeriesIds(MINIMUMS, (cells) => !pattern.test(cells.join(',')))).toEqual([]);
  });

  it('never fall', () => {
    const isLower = ([, minWage], index, rows) => Number(minWage) < Number(rows[index - 1]?.[1]);

    expect(findSeriesIds(MINIMUMS, isLower)).toEqual([]);
  });

  it('exceed their cash minimums', () => {
    const isTooLow = ([, minWage, minCashWage]) => Number(minWage) <= Number(minCashWage);

    expect(findSeriesIds(MINIMUMS, isTooLow)).toEqual([]);
  });

  it('have outdatedFrom only on a last row', () => {
    const isMisplaced = (cells, index, rows) => cells[3] && index < rows.length - 1;

    expect(findSeriesIds(MINIMUMS, isMisplaced)).toEqual([]);
  });

  it('skip a year only in the series whose figure did not change', () => {
    const followsGap = ([date], index, rows) =>
      index > 0 && countDaysBetween(rows[index - 1][0], date) > MAX_ANNUAL_GAP_DAYS;

    expect(findSeriesIds(MINIMUMS, followsGap)).toEqual([
      'us-hi',
      'us-pr',
      'us-va',
      'pe',
      'us-ca/malibu',
      'us-ca/west-hollywood',
      'us-il/cook-county',
      'us-md/howard-county',
      'us-nm/albuquerque',
      'us-ny/long-island',
      'us-ny/new-york-city',
      'us-ny/westchester-county',
      'ph/metro-manila',
    ]);
  });

  it('exist for every rule set but ph, ae and custom', () => {
    const ruleSetIds = listRuleSets().map(({ id }) => id);

    expect(ruleSetIds.filter((id) => !STANDARD_MINIMUMS[getTableId(id)])).toEqual([
      'ph',
      'ae',
      'custom',
    ]);
  });

  it('give each variant one kind', () => {
    expect(Object.keys(LOCAL_MINIMUMS).filter((id) => id in REDUCED_MINIMUMS)).toEqual([]);
  });
});

describe('holidays', () => {
  it('have a known kind and a clock time', () => {
    const pattern = /^[\d-]{10}(,special|,substitute|,,[012]\d:[0-5]\d)?$/;

    expect(findSeriesIds(PUBLIC_HOLIDAYS, (cells) => !pattern.test(cells.join(',')))).toEqual([]);
  });

  it("cover every bundled year, except for Metro Manila's one-off days", () => {
    const isIncomplete = (seriesId) => {
      const years = parseSeries(PUBLIC_HOLIDAYS, seriesId).map(([date]) => getYear(date));
      return new Set(years).size !== LAST_HOLIDAY_YEAR - FIRST_HOLIDAY_YEAR + 1;
    };

    expect(Object.keys(PUBLIC_HOLIDAYS).filter(isIncomplete)).toEqual(['ph/metro-manila']);
  });

  it('exist for exactly the rule sets that pay for them', () => {
    const mismatches = listRuleSets().filter(
      (ruleSet) => getRuleSetUsage(ruleSet).usesHolidays !== hasPublicHolidays(ruleSet.id),
    );

    expect(mismatches.map(({ id }) => id)).toEqual([]);
  });
});
