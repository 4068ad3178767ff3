import { calculateTotalCents } from '@/features/pay/domain/earnings';
import { listDatedPayItems } from '@/features/pay/domain/overlappingPayItems';
import { getMonth } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';
import { joinParts } from '@/utils/text';

import { getEmployerName } from '../domain/employers';
import { createFileName } from '../domain/fileName';
import { type Html, html } from '../domain/html';
import type { Income } from './incomeQueries';
import type { MonthEarnings } from './monthEarnings';
import { renderFields, renderSignature } from './pdf/fields';
import { printDocument } from './pdf/printDocument';
import { createMoneyColumn, createSumColumn, renderTable } from './pdf/table';
import type { ReportContext, ReportFile } from './report.types';

function renderMonthTable(
  { t, formatter, records }: ReportContext,
  { jobs, months, currency }: Income,
): Html {
  const money = { formatter, currency };

  function sumLeaveAndBonusCents({ range }: MonthEarnings): number | undefined {
    const payItems = jobs.flatMap((job) => listDatedPayItems(job, records.payItems, range));
    return (
      sumBy(payItems, (item) => (item.kind === 'tipPayout' ? 0 : item.amountCents)) || undefined
    );
  }

  return renderTable<MonthEarnings>(
    months,
    [
      {
        header: t('pdf.month'),
        kind: 'label',
        formatCell: ({ range }) => formatter.formatMonth(getMonth(range.start)),
      },
      createSumColumn(
        t('pdf.hours'),
        ({ earnings }) => earnings.workedMinutes,
        formatter.formatDuration,
      ),
      createMoneyColumn(money, t('pdf.wages'), ({ earnings }) => earnings.wagesCents),
      months.some(sumLeaveAndBonusCents) &&
        createMoneyColumn(money, t('pdf.income.payItems'), sumLeaveAndBonusCents),
      createMoneyColumn(money, t('pdf.netTips'), ({ earnings }) => earnings.netTipsCents),
      createMoneyColumn(money, t('pdf.total'), ({ earnings }) => calculateTotalCents(earnings)),
    ],
    { totalLabel: t('pdf.total') },
  );
}

function renderIncome(context: ReportContext, income: Income): Html {
  const { t, formatter, records } = context;
  const { workerName, workerAddress } = records.settings;
  const { currency, months, total } = income;
  const formatCents = (cents: number): string => formatter.formatMoney(cents, currency);
  const identityFields = renderFields(
    [t('pdf.claim.worker'), joinParts([workerName, workerAddress], '\n')],
    [t('pdf.income.employers'), joinParts([...new Set(income.jobs.map(getEmployerName))])],
  );
  const averageText = t('pdf.income.averageMethod', {
    total: formatCents(calculateTotalCents(total)),
    count: months.length,
  });
  const reimbursementText =
    total.reimbursementCents > 0 &&
    t('pdf.reimbursementNote', { amount: formatCents(total.reimbursementCents) });
  return html`${identityFields}
    <div class="highlight">
      ${t('pdf.income.average')}<strong>${formatCents(income.monthlyAverageCents)}</strong>
      <small>${averageText}</small>
    </div>
    ${renderMonthTable(context, income)}
    <p class="note">${t('pdf.income.method')} ${reimbursementText}</p>
    <p>${t('pdf.income.about')}</p>
    ${renderSignature(t)}`;
}

/** Creates one page for a landlord or a lender. It has no detail of any shift. */
export async function createIncomeProof(
  context: ReportContext,
  income: Income,
): Promise<ReportFile[]> {
  const { t, formatter } = context;
  const { jobs, range } = income;
  const title = t('reports.income.title');
  const file = await printDocument(context, {
    fileName: createFileName([title, getMonth(range.start), getMonth(range.end)], 'pdf'),
    title,
    subtitle: t('pdf.income.subtitle', { dates: formatter.formatDateRange(range) }),
    jobs,
    range,
    body: renderIncome(context, income),
  });
  return [file];
}
