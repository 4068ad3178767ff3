import { describePayLine, formatFullArithmetic } from '@/features/pay/application/payLineText';
import { listDatedPayItems } from '@/features/pay/domain/overlappingPayItems';
import type { PayLine } from '@/features/pay/domain/pay.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { ComparedPeriod } from '@/features/stubs/application/stubQueries';
import type { Paycheck } from '@/features/stubs/domain/paycheck.types';
import type { TipLine } from '@/features/stubs/domain/periodTips';
import { getStubWagesCents } from '@/features/stubs/domain/splitStub';
import { joinParts } from '@/utils/text';

import { type Html, html, type HtmlContent } from '../../domain/html';
import { renderPayItemTable } from '../pdf/payItemTable';
import { type Column, createMoneyColumn, renderTable } from '../pdf/table';
import type { JobReportContext } from '../report.types';
import type { PeriodPay } from './claimPay';
import { listComparisonRows, renderComparisonTable } from './comparisonTable';
import { renderWorkweek } from './workweekTable';

type AmountRow = readonly [label: string, cents: number];

/** Renders signed amounts and their sum. */
function renderSum(
  context: JobReportContext,
  header: string,
  rows: readonly AmountRow[],
  totalLabel: string,
): Html {
  return html`<div class="unbroken">
    ${renderTable<AmountRow>(
      rows,
      [
        { header, kind: 'text', formatCell: ([label]) => label },
        createMoneyColumn(context, context.t('pdf.amount'), ([, cents]) => cents),
      ],
      { totalLabel },
    )}
  </div>`;
}

function renderWageTable(context: JobReportContext, lines: readonly PayLine[]): Html {
  const { t } = context;
  const table = renderTable<PayLine>(
    lines,
    [
      {
        header: t('pdf.wages'),
        kind: 'text',
        formatCell: (line) => describePayLine(line, context).title,
      },
      {
        header: t('pdf.calculation'),
        kind: 'text',
        formatCell: (line) => formatFullArithmetic(line, context),
      },
      createMoneyColumn(context, t('pdf.amount'), (line) => line.amountCents),
    ],
    { totalLabel: t('pdf.claim.wagesEarned') },
  );
  return html`<div class="unbroken">${table}</div>`;
}

/** Renders each shift's part of the tips that belong on the paycheck, and then their sum. */
function renderTipTables(context: JobReportContext, { shifts, tips }: Paycheck): HtmlContent {
  const { t, formatter, currency } = context;
  const findShareCents = ({ shares }: TipLine, { id }: Shift): number | undefined =>
    shares.find(({ shift }) => shift.id === id)?.cents;
  const shiftLines = tips.lines.filter(({ shares }) => shares.length > 0);
  const lineColumns = shiftLines.map((line): Column<Shift> => ({
    ...createMoneyColumn(context, t(`paycheck.tipLines.${line.kind}`), (shift) =>
      findShareCents(line, shift),
    ),
    formatTotal: () => formatter.formatMoney(line.amountCents, currency),
  }));
  const dateColumn: Column<Shift> = {
    header: t('pdf.date'),
    kind: 'label',
    formatCell: ({ date }) => formatter.formatDate(date, 'monthDay'),
  };
  const tipShifts = shifts.filter((shift) =>
    shiftLines.some((line) => findShareCents(line, shift)),
  );
  const sumRows = tips.lines.map(({ kind, amountCents }): AmountRow => [
    t(`paycheck.tipLines.${kind}`),
    amountCents,
  ]);
  return [
    html`<h4>${t('pdf.claim.paycheckTips')}</h4>`,
    tips.takenHomeCents > 0 &&
      html`<p>
        ${t('pdf.claim.takenHome', { amount: formatter.formatMoney(tips.takenHomeCents, currency) })}
      </p>`,
    tipShifts.length > 0 &&
      renderTable(tipShifts, [dateColumn, ...lineColumns], { totalLabel: t('pdf.total') }),
    renderSum(context, t('pdf.claim.parts.tips'), sumRows, t('pdf.claim.tipsEarned')),
  ];
}

/** Derives, from the stub's gross, the amount that is compared with the wages. */
function renderStubTable(context: JobReportContext, { stub, comparison }: ComparedPeriod): Html {
  const { t } = context;
  const [wages] = comparison.parts;
  const deductionRows = (['tipsOwed', 'tipsReceived', 'unclassifiedTips', 'otherPay'] as const).map(
    (name): AmountRow => [t(`pdf.claim.stub.${name}`), -(stub[`${name}Cents`] ?? 0)],
  );
  const loggedPayRow: AmountRow = [
    t('pdf.claim.stub.loggedOtherPay'),
    wages.stubCents - getStubWagesCents(stub),
  ];
  return renderSum(
    context,
    t('pdf.claim.stub.title'),
    [
      [t('stubs.form.gross'), stub.grossCents],
      ...[...deductionRows, loggedPayRow].filter(([, cents]) => cents !== 0),
    ],
    t(wages.kind === 'paycheck' ? 'pdf.claim.stub.paycheckPaid' : 'pdf.claim.stub.wagesPaid'),
  );
}

/** States what the comparison uses and no table shows. */
function describeComparison(
  { t, formatter, job, currency }: JobReportContext,
  { wages, tips }: Paycheck,
  { stub, comparison }: ComparedPeriod,
): string {
  const formatCents = (cents: number): string => formatter.formatMoney(cents, currency);
  const { workedMinutes, overtimeMinutes } = stub;
  const dispute = comparison.questions.find(
    ({ kind, answer }) => kind === 'disputesTips' && answer,
  );
  return joinParts(
    [
      workedMinutes !== undefined &&
        t('pdf.claim.stub.hours', { hours: formatter.formatDuration(workedMinutes) }),
      overtimeMinutes !== undefined &&
        t('pdf.claim.stub.overtime', { hours: formatter.formatDuration(overtimeMinutes) }),
      dispute && t('pdf.claim.stub.disputedTips', { amount: formatCents(dispute.amountCents) }),
      comparison.parts[0].kind === 'paycheck' &&
        t('pdf.claim.stub.combined', {
          wages: formatCents(wages.grossCents),
          tips: formatCents(tips.owedCents),
        }),
      job.isMealDeductionListed &&
        wages.mealDeductionCents > 0 &&
        t('pdf.claim.stub.listedMeals', { amount: formatCents(wages.mealDeductionCents) }),
      stub.photos.length > 0 && t('pdf.claim.stub.hasPhoto'),
    ],
    ' ',
  );
}

function renderComparison(context: JobReportContext, period: PeriodPay): HtmlContent {
  const { paycheck, compared } = period;
  if (!compared) return html`<p class="note">${context.t('pdf.claim.noStub')}</p>`;
  const areTipsCompared = compared.comparison.parts.some(({ kind }) => kind !== 'wages');
  return [
    areTipsCompared && renderTipTables(context, paycheck),
    renderStubTable(context, compared),
    html`<p>${describeComparison(context, paycheck, compared)}</p>
      <div class="unbroken">${renderComparisonTable(context, listComparisonRows([period]))}</div>`,
  ];
}

/** Renders everything from which the unpaid amount of one pay period can be recalculated. */
export function renderPeriodSection(context: JobReportContext, period: PeriodPay): Html {
  const { t, formatter, job, records } = context;
  const { wages, period: range } = period.paycheck;
  const title = joinParts([
    t('pdf.claim.payPeriod'),
    formatter.formatDateRange(range),
    records.settings.workerName,
  ]);
  return html`<section class="${wages.weeks.length === 1 && 'unbroken'}">
    <h3 class="period">${title}</h3>
    ${wages.weeks.map((week) => renderWorkweek(context, week, wages))}
    ${renderPayItemTable(context, listDatedPayItems(job, records.payItems, range))}
    ${renderWageTable(context, wages.lines)} ${renderComparison(context, period)}
  </section>`;
}
