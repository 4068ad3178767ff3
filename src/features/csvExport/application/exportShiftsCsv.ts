import Papa from 'papaparse';

import type { Job } from '@/features/jobs/domain/job.types';
import type { PayRecords } from '@/features/pay/domain/pay.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { listShiftsInRange } from '@/features/shifts/domain/shiftQueries';
import type { Locale } from '@/i18n/locale';
import { type BatchOptions, mapBatches } from '@/utils/batches';
import type { DateRange } from '@/utils/calendarDate';

import { type ExportRow, OPTIONAL_COLUMNS, STANDARD_COLUMNS } from '../domain/exportColumns';
import { type CellFormat, formatExportRow } from '../domain/exportRow';
import { formatJobName } from '../domain/jobNames';
import { getRowEarnings } from './rowEarnings';

const LINE_ENDING = '\r\n';

interface CsvExportRequest extends BatchOptions {
  jobs: readonly Job[];
  records: PayRecords;
  range: DateRange;
  locale: Locale;
}

async function formatRows(request: CsvExportRequest): Promise<ExportRow[]> {
  const { jobs, records, range, locale } = request;
  const format: CellFormat = {
    formatCents: locale.formatter.formatMoneyInput,
    formatDecimal: locale.formatter.formatDecimalInput,
    formatJobName: (job) => formatJobName(job, jobs),
    trueText: locale.t('importer.yes'),
  };

  function formatShift(shift: Shift): ExportRow[] {
    const job = jobs.find(({ id }) => id === shift.jobId);
    if (!job) return [];
    return [formatExportRow(job, shift, getRowEarnings(job, records, shift), format)];
  }

  const shifts = listShiftsInRange(records.shiftsByMonth, range);
  return (await mapBatches(shifts, (batch) => batch.flatMap(formatShift), request)).flat();
}

/** Returns the UTF-8 CSV of the shifts of `jobs` in `range`. Rejects once `signal` is aborted. */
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
