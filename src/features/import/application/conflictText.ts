import type { CellFormat, ExportRow } from '@/features/csvExport/domain/exportColumns';
import { formatShiftCells } from '@/features/csvExport/domain/formatShiftCells';
import { formatJobName } from '@/features/csvExport/domain/jobNames';
import type { Job } from '@/features/jobs/domain/job.types';
import { getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { formatClockTimes } from '@/features/shifts/application/shiftText';
import type { ShiftValues } from '@/features/shifts/domain/shift.types';
import type { Locale } from '@/i18n/locale';
import { groupBy, sumBy } from '@/utils/collections';

import type { Conflict } from '../domain/compareRows';

const NO_VALUE = '–';

type TextLocale = Pick<Locale, 't' | 'formatter'>;

interface DifferenceText {
  label: string;
  storedText: string;
  fileText: string;
}

/** Describes each column in which the file differs from the stored shift. */
export function describeDifferences(
  conflict: Conflict,
  jobs: readonly Job[],
  { t, formatter }: TextLocale,
): DifferenceText[] {
  const { row, shift, mergedValues, otherRows, otherShifts } = conflict;

  function formatCells(values: ShiftValues): ExportRow {
    const job = jobs.find(({ id }) => id === values.jobId) ?? row.job;
    const format: CellFormat = {
      formatCents: (cents) =>
        cents === undefined ? '' : formatter.formatMoney(cents, job.currency),
      formatDecimal: formatter.formatDecimalInput,
      formatHours: formatter.formatDuration,
      formatTime: formatter.formatTime,
      formatText: (text) => text,
      formatJobName: () => formatJobName(job, jobs),
      trueText: t('importer.yes'),
    };
    return {
      ...formatShiftCells(job, values, format),
      date: formatter.formatDate(values.date, 'monthDayYear'),
    };
  }

  function formatTimes(shifts: readonly ShiftValues[]): string {
    const texts = shifts.map(
      (values) =>
        formatClockTimes(values.time, formatter) ??
        formatter.formatDuration(getWorkedMinutes(row.job, values)),
    );
    return texts.join('\n') || NO_VALUE;
  }

  const storedCells = formatCells(shift);
  const fileCells = formatCells(mergedValues);
  const differences: DifferenceText[] = conflict.changedColumns.map((column) => ({
    label: t(`importer.fields.${column}`),
    storedText: storedCells[column] || NO_VALUE,
    fileText: fileCells[column] || NO_VALUE,
  }));
  if (otherRows.length > 0 || otherShifts.length > 0) {
    differences.push({
      label: t('importer.conflicts.separateShift'),
      storedText: formatTimes(otherShifts),
      fileText: formatTimes(otherRows.map(({ values }) => values)),
    });
  }
  return differences;
}

/** Returns a sentence for the total difference in time, and one for the tips of each currency. */
export function describeTotalDifference(
  conflicts: readonly Conflict[],
  { t, formatter }: TextLocale,
): string[] {
  const sentences: string[] = [];
  const minutes = sumBy(conflicts, (conflict) => conflict.differenceMinutes);
  if (minutes !== 0) {
    const duration = formatter.formatDuration(Math.abs(minutes));
    sentences.push(t(`importer.conflicts.${minutes < 0 ? 'lessTime' : 'moreTime'}`, { duration }));
  }
  for (const [currency, group] of groupBy(conflicts, ({ row }) => row.job.currency)) {
    const cents = sumBy(group, (conflict) => conflict.differenceCents);
    if (cents === 0) continue;
    const amount = formatter.formatMoney(Math.abs(cents), currency);
    sentences.push(t(`importer.conflicts.${cents < 0 ? 'lessTips' : 'moreTips'}`, { amount }));
  }
  return sentences;
}
