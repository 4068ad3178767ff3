import type { Job } from '@/features/jobs/domain/job.types';
import { getRoleName } from '@/features/jobs/domain/roles';
import { calculateReimbursementCents } from '@/features/pay/domain/reimbursement';
import { getRoundedTimes, getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { formatClockTimes, formatInterval } from '@/features/shifts/application/shiftText';
import { getMinuteOfDay } from '@/features/shifts/domain/clockTime';
import { getHistoryLocalTime } from '@/features/shifts/domain/editHistory';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { getYear } from '@/utils/calendarDate';
import { countMinutesBetween } from '@/utils/localTime';
import { joinParts } from '@/utils/text';

import type { JobReportContext, ReportContext } from '../report.types';

export function formatShiftTimes({ t, formatter }: ReportContext, { time }: Shift): string {
  if (time.kind === 'unknown') return t('pdf.unknownHours');
  return formatClockTimes(time, formatter) ?? t('pdf.hoursOnly');
}

/** Identifies a shift on two lines, also among several of one day. */
export function formatShiftLabel(context: ReportContext, shift: Shift): string {
  const date = context.formatter.formatDate(shift.date, 'monthDayYear');
  return joinParts([date, formatShiftTimes(context, shift)], '\n');
}

/** Formats when something was recorded about `shift`, with the year unless it is the shift's. */
export function formatTimestamp(context: ReportContext, shift: Shift, instantMs: number): string {
  const localTime = getHistoryLocalTime(shift, instantMs, context.clock.getTimeZone());
  const isSameYear = getYear(localTime.date) === getYear(shift.date);
  return context.formatter.formatDateTime(localTime, isSameYear ? 'monthDay' : 'monthDayYear');
}

/** Returns the minutes that logged and automatic breaks take off `shift`, or undefined for 0. */
export function getUnpaidBreakMinutes(job: Job, shift: Shift): number | undefined {
  if (shift.time.kind !== 'clock') return undefined;
  const { startMs, endMs } = getRoundedTimes(job, shift.time);
  return countMinutesBetween(startMs, endMs) - getWorkedMinutes(job, shift) || undefined;
}

function describeBreaks({ t, formatter, job }: JobReportContext, shift: Shift): string {
  const { time } = shift;
  if (time.kind !== 'clock') return '';
  const hasAutomaticBreak =
    time.breaks.every(({ paid }) => paid) && getUnpaidBreakMinutes(job, shift) !== undefined;
  return joinParts([
    ...time.breaks.map((shiftBreak) =>
      t(shiftBreak.paid ? 'pdf.paidBreak' : 'pdf.unpaidBreak', {
        times: formatInterval(time, shiftBreak, formatter),
      }),
    ),
    hasAutomaticBreak && t('pdf.terms.autoMealBreak'),
  ]);
}

function describeRoles({ t, formatter, job }: JobReportContext, shift: Shift): string | undefined {
  const { time, roleChanges } = shift;
  if (time.kind !== 'clock' || roleChanges.length === 0) return getRoleName(job, shift.roleId);
  return [{ startMs: time.startMs, roleId: shift.roleId }, ...roleChanges]
    .map(({ startMs, roleId }) =>
      t('editor.roleChange.summary', {
        role: getRoleName(job, roleId) ?? t('common.mainRole'),
        time: formatter.formatTime(getMinuteOfDay(time, startMs)),
      }),
    )
    .join(', ');
}

/** Lists the facts of `shift` that affect its pay and have no column. It leaves out the notes. */
export function describeShiftFacts(context: JobReportContext, shift: Shift): string {
  const { t, formatter, job, currency } = context;
  const { time, deliveryCount, distance } = shift;
  const describeAmount = (label: string, cents: number): string =>
    `${label} ${formatter.formatMoney(cents, currency)}`;
  const reimbursementCents = calculateReimbursementCents(job, shift);
  return joinParts([
    describeBreaks(context, shift),
    shift.missedMealBreak && t('history.fields.missedMealBreak'),
    shift.missedRestBreak && t('history.fields.missedRestBreak'),
    time.kind === 'clock' && time.offsetChangeMs !== undefined && t('pdf.clockChange'),
    shift.isRestDay && t('history.fields.isRestDay'),
    describeRoles(context, shift),
    shift.serviceChargeCents > 0 &&
      describeAmount(t('history.fields.serviceChargeCents'), shift.serviceChargeCents),
    deliveryCount !== undefined && `${t('history.fields.deliveryCount')} ${deliveryCount}`,
    distance && `${formatter.formatNumber(distance.value)} ${distance.unit}`,
    reimbursementCents > 0 && describeAmount(t('pdf.reimbursement'), reimbursementCents),
    shift.section,
  ]);
}
