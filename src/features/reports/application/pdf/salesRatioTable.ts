import { getJobRuleSet } from '@/features/jobs/domain/terms';
import { joinParts } from '@/utils/text';

import { html, type HtmlContent } from '../../domain/html';
import type { ReportContext } from '../report.types';
import { listSalesRatios, type SalesRatio, type TipSummary } from '../tipQueries';
import { createMoneyColumn, renderTable } from './table';

/** Below this percentage of a pay period's sales, a Québec employer may allocate tips. */
const QUEBEC_ALLOCATION_PERCENT = 8;

/** Rounds down to two decimals, so that 7.999 is not printed as 8. */
function calculatePercent({ tipsCents, salesCents }: SalesRatio): number {
  return Math.floor((tipsCents * 10_000) / salesCents) / 100;
}

/** Renders tips as a percentage of sales for a job in Québec, and nothing elsewhere. */
export function renderSalesRatios(
  { t, formatter, records }: ReportContext,
  summary: TipSummary,
): HtmlContent {
  const { job, range } = summary;
  if (getJobRuleSet(job, range.end).id !== 'ca-qc') return undefined;
  const money = { formatter, currency: job.currency };
  const table = renderTable<SalesRatio>(
    listSalesRatios(summary, records),
    [
      {
        header: t('pdf.claim.payPeriod'),
        kind: 'label',
        formatCell: ({ period }) => formatter.formatDateRange(period),
      },
      createMoneyColumn(money, t('history.fields.salesCents'), (ratio) => ratio.salesCents),
      createMoneyColumn(money, t('pdf.tipReport.tipsBeforeSharing'), (ratio) => ratio.tipsCents),
      {
        header: t('pdf.tipReport.percentOfSales'),
        kind: 'number',
        formatCell: (ratio) =>
          ratio.salesCents > 0 ? formatter.formatPercent(calculatePercent(ratio)) : undefined,
      },
    ],
    {
      formatDetail: (ratio) =>
        joinParts(
          [
            ratio.tipsCents * 100 < ratio.salesCents * QUEBEC_ALLOCATION_PERCENT &&
              t('pdf.tipReport.underThreshold', {
                percent: formatter.formatPercent(QUEBEC_ALLOCATION_PERCENT),
              }),
            ratio.shiftsWithoutSalesCount > 0 &&
              t('pdf.tipReport.withoutSales', { count: ratio.shiftsWithoutSalesCount }),
          ],
          ' ',
        ),
    },
  );
  return html`<h2>${t('pdf.tipReport.salesRatio')}</h2>
    ${table}`;
}
