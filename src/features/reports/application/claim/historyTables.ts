import { describeEditEntry } from '@/features/shifts/application/editHistoryText';
import { getOriginalValue, hasCorrections } from '@/features/shifts/domain/editHistory';
import type { EditEntry, Shift } from '@/features/shifts/domain/shift.types';
import { getMonth } from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';
import { joinParts } from '@/utils/text';

import { html, type HtmlContent } from '../../domain/html';
import { mapInTasks } from '../mapInTasks';
import { formatShiftTimes, formatTimestamp } from '../pdf/shiftCells';
import { renderTable } from '../pdf/table';
import type { JobReportContext } from '../report.types';

interface HistorySections {
  corrections: HtmlContent;
  /** Undefined when no value was added to a saved shift. */
  firstEntries: HtmlContent;
}

export function describeEntry(
  { t, formatter, currency, job, records }: JobReportContext,
  entry: EditEntry,
): ReturnType<typeof describeEditEntry> {
  return describeEditEntry(entry, { t, formatter, currency, jobs: records.jobs, jobId: job.id });
}

function renderCorrections(
  context: JobReportContext,
  monthName: string,
  shifts: readonly Shift[],
): HtmlContent {
  const { t, formatter } = context;
  const rows = shifts.flatMap((shift) =>
    shift.history
      .filter((entry) => entry.isCorrection)
      .map((entry) => ({ shift, entry, ...describeEntry(context, entry) })),
  );
  if (rows.length === 0) return undefined;
  return renderTable(rows, [
    {
      header: monthName,
      kind: 'label',
      formatCell: ({ shift }) =>
        `${formatter.formatDate(shift.date, 'monthDay')}\n${formatShiftTimes(context, shift)}`,
    },
    {
      header: t('pdf.claim.correctedAt'),
      kind: 'label',
      formatCell: ({ shift, entry }) =>
        joinParts(
          [
            formatTimestamp(context, shift, entry.editedAtMs),
            entry.isWhileRunning && t('pdf.claim.whileRunning'),
            entry.importId && t('history.imported'),
          ],
          '\n',
        ),
    },
    { header: t('pdf.claim.field'), kind: 'text', formatCell: (row) => row.label },
    { header: t('pdf.claim.before'), kind: 'text', formatCell: (row) => row.oldText },
    { header: t('pdf.claim.after'), kind: 'text', formatCell: (row) => row.newText },
  ]);
}

/** Tips that are typed with a new, finished shift have no history, so this derives their entries. */
function listInitialTipEntries(shift: Shift): EditEntry[] {
  const { time, tipsEnteredAtMs: editedAtMs } = shift;
  if (editedAtMs === undefined || (time.kind === 'clock' && editedAtMs < time.endMs)) return [];
  return (['cashTipsCents', 'cardTipsCents', 'tipOutCents'] as const)
    .map((field) => ({
      editedAtMs,
      field,
      oldValue: '0',
      newValue: getOriginalValue(shift, field),
      isCorrection: false,
    }))
    .filter(({ oldValue, newValue }) => newValue !== oldValue);
}

/** Renders one row for each save, with all the values that it added. */
function renderFirstEntries(
  context: JobReportContext,
  monthName: string,
  shifts: readonly Shift[],
): HtmlContent {
  const { t, formatter } = context;
  const rows = shifts.flatMap((shift) => {
    const firstEntries = [
      ...listInitialTipEntries(shift),
      ...shift.history.filter((entry) => !entry.isCorrection),
    ];
    return [...groupBy(firstEntries, (entry) => entry.editedAtMs)].map(([editedAtMs, entries]) => ({
      shift,
      editedAtMs,
      texts: entries.map((entry) => describeEntry(context, entry)),
    }));
  });
  if (rows.length === 0) return undefined;
  return renderTable(rows, [
    {
      header: monthName,
      kind: 'label',
      formatCell: ({ shift }) => formatter.formatDate(shift.date, 'monthDay'),
    },
    {
      header: t('pdf.claim.enteredAt'),
      kind: 'label',
      formatCell: ({ shift, editedAtMs }) => formatTimestamp(context, shift, editedAtMs),
    },
    {
      header: t('pdf.claim.enteredValues'),
      kind: 'text',
      formatCell: ({ texts }) =>
        joinParts(texts.map(({ label, newText }) => `${label} ${newText}`)),
    },
  ]);
}

/** Renders the history of `shifts`, with one table for each month. */
export async function renderHistory(
  context: JobReportContext,
  shifts: readonly Shift[],
): Promise<HistorySections> {
  const { t, formatter } = context;
  const months = [...groupBy(shifts, ({ date }) => getMonth(date))];
  const tables = await mapInTasks(context, months, ([month, monthShifts]) => {
    const monthName = formatter.formatMonth(month);
    return {
      corrections: renderCorrections(context, monthName, monthShifts),
      firstEntries: renderFirstEntries(context, monthName, monthShifts),
    };
  });
  const introKey = shifts.some(hasCorrections) ? 'correctionsIntro' : 'noCorrections';
  return {
    corrections: [
      html`<p class="intro">${t(`pdf.claim.${introKey}`)} ${t('pdf.claim.historyScope')}</p>`,
      tables.map((table) => table.corrections),
    ],
    firstEntries: tables.some((table) => table.firstEntries)
      ? [
          html`<p class="intro">${t('pdf.claim.firstEntriesIntro')}</p>`,
          tables.map((table) => table.firstEntries),
        ]
      : undefined,
  };
}
