import type { Job } from '@/features/jobs/domain/job.types';
import { getRoleName } from '@/features/jobs/domain/roles';
import { hasRounding } from '@/features/jobs/domain/terms';
import { getRoundedTimes, getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { describeEditEntry } from '@/features/shifts/application/editHistoryText';
import { formatInterval } from '@/features/shifts/application/shiftText';
import { hasCorrections } from '@/features/shifts/domain/editHistory';
import { calculateNetTipsCents } from '@/features/shifts/domain/netTips';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { joinParts } from '@/utils/text';

import { type ClaimPhoto, countZips } from '../../domain/claimPhotos';
import { type Html, html } from '../../domain/html';
import { formatShiftLabel, formatShiftTimes, formatTimestamp } from '../pdf/shiftCells';
import { type Column, createSumColumn, renderTable } from '../pdf/table';
import { renderWorkdayNote } from '../pdf/workdayNote';
import type { ReportContext } from '../report.types';
import type { Claim } from './claimQueries';

function describeBreaks({ t, formatter }: ReportContext, { time }: Shift): string[] {
  if (time.kind !== 'clock') return [];
  return time.breaks.map((shiftBreak) =>
    t(shiftBreak.paid ? 'pdf.claim.paidBreak' : 'pdf.claim.unpaidBreak', {
      times: formatInterval(time, shiftBreak, formatter),
    }),
  );
}

function describeShift(context: ReportContext, job: Job, shift: Shift): string {
  const { t } = context;
  const { time, section, notes } = shift;
  const role = getRoleName(job, shift.roleId);
  const hasClockChange = time.kind === 'clock' && time.offsetChangeMs !== undefined;
  const details = joinParts([
    ...describeBreaks(context, shift),
    hasClockChange && t('pdf.claim.clockChange'),
    shift.isRestDay && t('history.fields.isRestDay'),
    shift.startedRetroactively && t('pdf.claim.backdated'),
    shift.importId !== undefined && t('history.imported'),
    hasCorrections(shift) && t('history.edited'),
    role,
    section,
  ]);
  return joinParts([details, notes && t('pdf.claim.note', { notes })], '\n');
}

export function renderDailyLog(context: ReportContext, { job, range, shifts }: Claim): Html {
  const { t, formatter } = context;
  const columns: (Column<Shift> | false)[] = [
    {
      header: t('pdf.date'),
      kind: 'label',
      formatCell: (shift) => formatter.formatDate(shift.date, 'weekdayMonthDayYear'),
    },
    {
      header: t('pdf.times'),
      kind: 'label',
      formatCell: (shift) => formatShiftTimes(context, shift),
    },
    hasRounding(job, range) && {
      header: t('pdf.claim.roundedTimes'),
      kind: 'label',
      formatCell: ({ time }) =>
        time.kind === 'clock'
          ? formatInterval(time, getRoundedTimes(job, time), formatter)
          : undefined,
    },
    {
      header: t('pdf.claim.created'),
      kind: 'text',
      formatCell: (shift) => formatTimestamp(context, shift, shift.createdAtMs),
    },
    createSumColumn(
      t('pdf.hours'),
      (shift) => getWorkedMinutes(job, shift),
      formatter.formatDuration,
    ),
    createSumColumn(t('pdf.netTips'), calculateNetTipsCents, (cents) =>
      formatter.formatMoney(cents, job.currency),
    ),
  ];
  const table = renderTable(shifts, columns, {
    totalLabel: t('pdf.total'),
    formatDetail: (shift) => describeShift(context, job, shift),
  });
  return html`${table} ${renderWorkdayNote(context, job, range)}`;
}

export function renderEditHistory(context: ReportContext, { job, shifts }: Claim): Html {
  const { t, formatter, records } = context;
  const textContext = { t, formatter, currency: job.currency, jobs: records.jobs };
  const edits = shifts.flatMap((shift) =>
    shift.history.map((entry) => ({
      ...describeEditEntry(entry, { ...textContext, jobId: shift.jobId }),
      shiftLabel: formatShiftLabel(context, shift),
      timestamp: formatTimestamp(context, shift, entry.editedAtMs),
    })),
  );
  if (edits.length === 0) return html`<p>${t('pdf.claim.noEdits')}</p>`;
  return renderTable(edits, [
    { header: t('pdf.shift'), kind: 'label', formatCell: (edit) => edit.shiftLabel },
    { header: t('history.edited'), kind: 'label', formatCell: (edit) => edit.timestamp },
    { header: t('pdf.claim.field'), kind: 'label', formatCell: (edit) => edit.label },
    { header: t('pdf.claim.before'), kind: 'text', formatCell: (edit) => edit.oldText },
    { header: t('pdf.claim.after'), kind: 'text', formatCell: (edit) => edit.newText },
  ]);
}

export function renderPhotoIndex(context: ReportContext, photos: readonly ClaimPhoto[]): Html {
  const { t } = context;
  if (photos.length === 0) return html`<p>${t('pdf.claim.noPhotos')}</p>`;
  return renderTable(photos, [
    {
      header: t('pdf.claim.file'),
      kind: 'text',
      formatCell: ({ fileName, zipNumber }) =>
        zipNumber === undefined ? t('pdf.claim.missingPhoto') : fileName,
    },
    {
      header: t('pdf.shift'),
      kind: 'label',
      formatCell: ({ shift }) => formatShiftLabel(context, shift),
    },
    {
      header: t('pdf.claim.photoTime'),
      kind: 'label',
      formatCell: ({ shift, photo }) => formatTimestamp(context, shift, photo.takenAtMs),
    },
    countZips(photos) > 1 && {
      header: t('pdf.claim.zipNumber'),
      kind: 'number',
      formatCell: ({ zipNumber }) => zipNumber?.toString(),
    },
  ]);
}
