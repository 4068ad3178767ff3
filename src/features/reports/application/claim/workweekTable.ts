import { getJobRuleSet, getTerms, hasRounding } from '@/features/jobs/domain/terms';
import { getPayBreakdown, getShiftEarnings } from '@/features/pay/application/payQueries';
import type { PayBreakdown, WeekSubtotal } from '@/features/pay/domain/pay.types';
import { getRoundedTimes, getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { formatInterval } from '@/features/shifts/application/shiftText';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { listJobShifts } from '@/features/shifts/domain/shiftQueries';
import { type DateRange, getWeekday, isDateInRange } from '@/utils/calendarDate';
import { groupBy, sumBy } from '@/utils/collections';
import { joinParts } from '@/utils/text';

import { type Html, html, type HtmlContent } from '../../domain/html';
import { describeShiftFacts, formatShiftTimes } from '../pdf/shiftCells';
import { createMoneyColumn, createSumColumn, renderTable } from '../pdf/table';
import type { JobReportContext } from '../report.types';
import { describeEntry } from './historyTables';
import { describeRecording } from './recordingText';

function describeShift(context: JobReportContext, shift: Shift, range: DateRange): string {
  const { t, formatter, job, currency } = context;
  const { date, notes, salesCents } = shift;
  const correctedLabels = new Set(
    shift.history
      .filter((entry) => entry.isCorrection)
      .map((entry) => describeEntry(context, entry).label),
  );
  const details = joinParts([
    date < range.start && t('pdf.claim.earlierContext'),
    date > range.end && t('pdf.claim.laterContext'),
    correctedLabels.size > 0 &&
      t('pdf.claim.corrected', { fields: [...correctedLabels].join(', ') }),
    describeShiftFacts(context, shift),
    salesCents !== undefined &&
      getTerms(job, date).commission &&
      `${t('history.fields.salesCents')} ${formatter.formatMoney(salesCents, currency)}`,
  ]);
  return joinParts([details, notes && t('pdf.note', { notes })], '\n');
}

function renderShiftTable(
  context: JobReportContext,
  shifts: readonly Shift[],
  { range, workweek }: WeekSubtotal,
): Html {
  const { t, formatter, job, records } = context;
  return renderTable<Shift>(
    shifts,
    [
      {
        header: t('pdf.date'),
        kind: 'label',
        formatCell: ({ date }) =>
          `${formatter.formatWeekday(getWeekday(date), 'short')} ${formatter.formatDate(date, 'monthDay')}`,
      },
      {
        header: t('pdf.times'),
        kind: 'label',
        formatCell: (shift) => formatShiftTimes(context, shift),
      },
      hasRounding(job, workweek) && {
        header: t('pdf.claim.roundedTimes'),
        kind: 'label',
        formatCell: ({ time }) =>
          time.kind === 'clock'
            ? formatInterval(time, getRoundedTimes(job, time), formatter)
            : undefined,
      },
      {
        header: t('pdf.claim.recording'),
        kind: 'text',
        formatCell: (shift) => describeRecording(context, shift),
      },
      createSumColumn(
        t('pdf.hours'),
        (shift) => getWorkedMinutes(job, shift),
        formatter.formatDuration,
      ),
      createMoneyColumn(
        context,
        t('pdf.netTips'),
        (shift) => getShiftEarnings(job, records, shift).netTipsCents,
      ),
    ],
    {
      totalLabel: t('pdf.total'),
      formatDetail: (shift) => describeShift(context, shift, range),
      isMuted: ({ date }) => !isDateInRange(date, range),
    },
  );
}

/** Explains the top-up of a whole workweek: what its rates lack, less what covers that. */
function explainTopUp(
  { t, formatter, job, currency }: JobReportContext,
  week: WeekSubtotal,
  { lines }: PayBreakdown,
): string | undefined {
  const topUp = lines.find((line) => line.kind === 'minimumTopUp');
  if (topUp?.formula !== 'difference') return undefined;
  const formatCents = (cents: number): string => formatter.formatMoney(cents, currency);
  const linesByGap = groupBy(
    lines.filter((line) => line.formula === 'hourly'),
    (line) => line.tipCreditCents + line.belowMinimumCents,
  );
  const gapTerms = [...linesByGap]
    .filter(([gapCents]) => gapCents > 0)
    .map(([gapCents, group]) => {
      const duration = formatter.formatDuration(sumBy(group, (line) => line.minutes));
      return `${duration} × ${formatter.formatPreciseMoney(gapCents, currency)}`;
    });
  const { hasPerShiftTipCredit, tipCreditMarginCents } = getJobRuleSet(job, week.workweek.start);
  return joinParts(
    [
      t('pdf.claim.topUp', {
        arithmetic: gapTerms.join(' + '),
        gap: formatCents(topUp.requiredCents),
        covered: formatCents(topUp.coveredCents),
        amount: formatCents(topUp.amountCents),
      }),
      hasPerShiftTipCredit && t('pdf.claim.perShiftTips'),
      tipCreditMarginCents !== undefined &&
        t('pdf.claim.tipMargin', { amount: formatCents(tipCreditMarginCents) }),
      topUp.amountCents !== week.shortfallCents &&
        t('pdf.claim.topUpShare', { amount: formatCents(week.shortfallCents) }),
    ],
    ' ',
  );
}

/** Explains the average rate on which a whole workweek's overtime premium is based. */
function explainRegularRate(
  { t, formatter, currency }: JobReportContext,
  { lines, workedMinutes }: PayBreakdown,
): string | undefined {
  const premium = lines.find((line) => line.kind === 'overtimePremium');
  if (premium?.formula !== 'hourly') return undefined;
  return t('pdf.claim.regularRate', {
    pay: formatter.formatMoney((premium.baseRateCents * workedMinutes) / 60, currency),
    hours: formatter.formatDuration(workedMinutes),
    rate: formatter.formatPreciseMoney(Math.round(premium.baseRateCents * 100) / 100, currency),
  });
}

function describeWeek(context: JobReportContext, week: WeekSubtotal, wages: PayBreakdown): string {
  const { t, formatter, job, records } = context;
  const { range, workweek } = week;
  const formatTimes = (
    totals: PayBreakdown | WeekSubtotal,
  ): Record<'hours' | 'overtime', string> => ({
    hours: formatter.formatDuration(totals.workedMinutes),
    overtime: formatter.formatDuration(totals.overtimeMinutes),
  });
  const getWholeWeek = (): PayBreakdown => getPayBreakdown(job, records, workweek);
  const isPartial = range.start !== workweek.start || range.end !== workweek.end;
  const hasPremium = wages.lines.some((line) => line.kind === 'overtimePremium');
  return joinParts(
    [
      isPartial && t('pdf.claim.wholeWeek', formatTimes(getWholeWeek())),
      t(isPartial ? 'pdf.claim.weekPart' : 'pdf.claim.weekTotal', formatTimes(week)),
      week.shortfallCents > 0 && explainTopUp(context, week, getWholeWeek()),
      hasPremium && explainRegularRate(context, getWholeWeek()),
    ],
    '\n',
  );
}

/** Renders all of the workweek of `week`, a part of `wages`. Days of other periods are context. */
export function renderWorkweek(
  context: JobReportContext,
  week: WeekSubtotal,
  wages: PayBreakdown,
): HtmlContent {
  const { t, formatter, job, records } = context;
  const shifts = listJobShifts(job.id, records.shiftsByMonth, week.workweek);
  const dates = formatter.formatDateRange(week.workweek, week.range.end);
  return html`<section class="unbroken">
    <h4>${t('pdf.claim.workweek', { dates })}</h4>
    ${shifts.length > 0 && renderShiftTable(context, shifts, week)}
    <p>${describeWeek(context, week, wages)}</p>
  </section>`;
}
