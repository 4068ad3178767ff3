import Papa from 'papaparse';

import type { Job } from '@/features/jobs/domain/job.types';
import {
  getEarnings,
  getPayItemEarnings,
  getShiftEarnings,
} from '@/features/pay/application/payQueries';
import type { PayRecords } from '@/features/pay/domain/pay.types';
import type { PayItem } from '@/features/payItems/domain/payItem.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { listShiftsInRange } from '@/features/shifts/domain/shiftQueries';
import type { Locale } from '@/i18n/locale';
import { type BatchOptions, completeStep, mapBatches } from '@/utils/batches';
import { type DateRange, isDateInRange } from '@/utils/calendarDate';
import { formatIsoTime } from '@/utils/localTime';

import { type ExportRow, OPTIONAL_COLUMNS, STANDARD_COLUMNS } from '../domain/exportColumns';
import {
  formatCarriedWagesRow,
  formatPayItemRow,
  formatShiftRow,
  type RowFormat,
} from '../domain/exportRow';
import { escapeFormula } from '../domain/formulaEscape';
import { formatJobName } from '../domain/jobNames';

const LINE_ENDING = '\r\n';

interface CsvExportRequest extends BatchOptions {
  jobs: readonly Job[];
  records: PayRecords;
  range: DateRange;
  locale: Locale;
}

function createRowFormat({ jobs, locale: { formatter, t } }: CsvExportRequest): RowFormat {
  return {
    formatCents: formatter.formatMoneyInput,
    formatDecimal: formatter.formatDecimalInput,
    // Four decimals keep a spreadsheet's sum of many rows right to the minute.
    formatHours: (minutes) => formatter.formatDecimalInput(Number((minutes / 60).toFixed(4))),
    formatTime: formatIsoTime,
    formatText: escapeFormula,
    formatJobName: (job) => formatJobName(job, jobs),
    formatEntryKind: (kind) => t(`importer.entryKinds.${kind}`),
    trueText: t('importer.yes'),
  };
}

function compareDates(first: Shift | PayItem, second: Shift | PayItem): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

async function formatRows(request: CsvExportRequest): Promise<ExportRow[]> {
  const { jobs, records, range } = request;
  const format = createRowFormat(request);

  function formatEntry(entry: Shift | PayItem): ExportRow[] {
    const job = jobs.find(({ id }) => id === entry.jobId);
    if (!job) return [];
    return 'kind' in entry
      ? [formatPayItemRow(job, entry, getPayItemEarnings(job, records, entry), format)]
      : [formatShiftRow(job, entry, getShiftEarnings(job, records, entry), format)];
  }

  function formatCarriedWages(job: Job): ExportRow[] {
    const cents = getEarnings([job], records, range).carriedWagesCents;
    return cents === 0 ? [] : [formatCarriedWagesRow(job, range.end, cents, format)];
  }

  const entries = [
    ...listShiftsInRange(records.shiftsByMonth, range),
    ...records.payItems.filter(({ date }) => isDateInRange(date, range)),
  ].sort(compareDates);
  const batches = await mapBatches(entries, (batch) => batch.flatMap(formatEntry), request);
  await completeStep(request, 1);
  return [...batches.flat(), ...jobs.flatMap(formatCarriedWages)];
}

/** Returns the UTF-8 CSV of the earnings of `jobs` in `range`. Rejects once `signal` is aborted. */
export async function exportShiftsCsv(request: CsvExportRequest): Promise<Uint8Array> {
  const { locale, signal } = request;
  const rows = await formatRows(request);
  const columns = [
    ...STANDARD_COLUMNS,
    ...OPTIONAL_COLUMNS.filter((column) => rows.some((row) => row[column])),
  ];
  // Excel expects semicolons wherever the comma is the decimal separator.
  const delimiter = locale.deviceLocale.decimalSeparator === ',' ? ';' : ',';

  function serializeRows(cells: string[][]): string {
    return Papa.unparse(cells, { delimiter, newline: LINE_ENDING }) + LINE_ENDING;
  }

  const headers = columns.map((column) => locale.t(`importer.fields.${column}`));
  const chunks = await mapBatches(
    rows,
    (batch) => serializeRows(batch.map((row) => columns.map((column) => row[column] ?? ''))),
    { signal },
  );
  return new TextEncoder().encode(
    Papa.BYTE_ORDER_MARK + serializeRows([headers]) + chunks.join(''),
  );
}
