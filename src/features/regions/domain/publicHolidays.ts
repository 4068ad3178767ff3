import type { CalendarDate } from '@/utils/calendarDate';
import { memoizeByKey } from '@/utils/memoize';

import { FIRST_HOLIDAY_YEAR, LAST_HOLIDAY_YEAR, PUBLIC_HOLIDAYS } from './data/holidays';
import { getTableId, parseSeries } from './dataTables';
import type { Region } from './region.types';
import { listVariants } from './variants';

export interface Holiday {
  date: CalendarDate;
  /** A `substitute` day is offered to the user, and counts only once she adds it. */
  kind: 'regular' | 'special' | 'substitute';
  /** The holiday lasts from this minute of the day until midnight. */
  startMinute: number;
}

function parseHoliday([date = '', kind, startTime = '00:00']: string[]): Holiday {
  const [hours = 0, minutes = 0] = startTime.split(':').map(Number);
  return {
    date,
    kind: kind === 'special' || kind === 'substitute' ? kind : 'regular',
    startMinute: hours * 60 + minutes,
  };
}

const listRows = memoizeByKey((seriesId: string): readonly Holiday[] =>
  parseSeries(PUBLIC_HOLIDAYS, seriesId).map(parseHoliday),
);

/** Lists the bundled holidays of the rule set, then those of the variant. */
export function listPublicHolidays({ ruleSetId, variantId = '' }: Region): Holiday[] {
  const tableId = getTableId(ruleSetId);
  return [...listRows(tableId), ...listRows(`${tableId}/${variantId}`)];
}

/** True where the law pays for holidays, even if only the rule set's variants have dates. */
export function hasPublicHolidays(ruleSetId: string): boolean {
  return (
    getTableId(ruleSetId) in PUBLIC_HOLIDAYS ||
    listVariants(ruleSetId).some(({ seriesId }) => seriesId in PUBLIC_HOLIDAYS)
  );
}

/** True when the law pays for holidays and the table lacks the region's dates for `year`. */
export function lacksPublicHolidays(region: Region, year: number): boolean {
  const isBundled =
    year >= FIRST_HOLIDAY_YEAR &&
    year <= LAST_HOLIDAY_YEAR &&
    listPublicHolidays(region).length > 0;
  return !isBundled && hasPublicHolidays(region.ruleSetId);
}
