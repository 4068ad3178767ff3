import { getUnpaidCents } from '@/features/stubs/domain/comparedPart';
import type { ComparedPart } from '@/features/stubs/domain/comparison.types';
import { sumBy } from '@/utils/collections';
import { joinParts } from '@/utils/text';

import { getEmployerName } from '../../domain/employers';
import { type Html, html, type HtmlContent } from '../../domain/html';
import { type Field, renderFields, renderSignature } from '../pdf/fields';
import type { JobReportContext } from '../report.types';
import type { PeriodPay } from './claimPay';
import type { Claim } from './claimQueries';
import { type ComparisonRow, listComparisonRows, renderComparisonTable } from './comparisonTable';

/** About as many rows as fit on the first page with their explanations. */
const MAX_SHORTAGE_ROW_COUNT = 3;

interface CoverContents {
  periods: readonly PeriodPay[];
  sectionTitles: readonly string[];
  hasCaveats: boolean;
}

function sumUnpaidCents(rows: readonly ComparisonRow[]): number {
  return sumBy(rows, ({ part }) => getUnpaidCents(part));
}

function renderTotals(context: JobReportContext, rows: readonly ComparisonRow[]): Html {
  const { t, formatter, currency } = context;
  if (rows.length === 0) return html`<div class="highlight">${t('pdf.claim.noUnpaidTotal')}</div>`;

  const filterRows = (kind: ComparedPart['kind']): ComparisonRow[] =>
    rows.filter(({ part }) => part.kind === kind && part.certainty !== 'unknown');
  const kinds = (['wages', 'tips', 'paycheck'] as const).filter((kind) =>
    sumUnpaidCents(filterRows('paycheck')) > 0
      ? sumUnpaidCents(filterRows(kind)) > 0
      : kind !== 'paycheck',
  );
  const fields = kinds.map((kind): Field => {
    const kindRows = filterRows(kind);
    const amount = formatter.formatMoney(sumUnpaidCents(kindRows), currency);
    return [
      t(`pdf.claim.unpaid.${kind}`),
      kindRows.length > 0 ? amount : t('pdf.claim.noneClaimed'),
    ];
  });
  return html`<div class="highlight totals">
    ${fields.map(([label, amount]) => html`<div>${label}<b>${amount}</b></div>`)}
    <div>
      ${t('pdf.claim.totalClaimed')}
      <strong>${formatter.formatMoney(sumUnpaidCents(rows), currency)}</strong>
    </div>
  </div>`;
}

/** Lists the largest shortages in date order, and totals the others. */
function renderShortages(context: JobReportContext, rows: readonly ComparisonRow[]): HtmlContent {
  const { t, formatter, currency } = context;
  const shortRows = rows.filter(({ part }) => getUnpaidCents(part) > 0);
  if (shortRows.length === 0) return undefined;
  const otherRows = [...shortRows]
    .sort((first, second) => getUnpaidCents(second.part) - getUnpaidCents(first.part))
    .slice(MAX_SHORTAGE_ROW_COUNT);
  const largestRows = shortRows.filter((row) => !otherRows.includes(row));
  const otherText = t('pdf.claim.otherShortages', {
    count: otherRows.length,
    amount: formatter.formatMoney(sumUnpaidCents(otherRows), currency),
  });
  return html`<h3>${t('pdf.claim.why')}</h3>
    <div class="reasons">${renderComparisonTable(context, largestRows)}</div>
    ${otherRows.length > 0 && html`<p>${otherText}</p>`}`;
}

export function renderCoverPage(
  context: JobReportContext,
  { job, range, comparedPeriods }: Claim,
  { periods, sectionTitles, hasCaveats }: CoverContents,
): Html {
  const { t, formatter, records } = context;
  const { workerName, workerAddress } = records.settings;
  const rows = listComparisonRows(periods);
  const workText = joinParts([
    job.name,
    t('common.shiftCount', { count: sumBy(periods, ({ paycheck }) => paycheck.shifts.length) }),
    formatter.formatDuration(sumBy(periods, ({ paycheck }) => paycheck.wages.workedMinutes)),
  ]);
  const identityFields = [
    renderFields(
      [t('pdf.claim.worker'), joinParts([workerName, workerAddress], '\n')],
      [t('pdf.claim.employer'), joinParts([getEmployerName(job), job.employerAddress], '\n')],
    ),
    renderFields([t('pdf.dates'), formatter.formatDateRange(range)], [t('common.job'), workText]),
  ];
  const methodText = t('pdf.claim.unpaidMethod', {
    stubCount: comparedPeriods.length,
    periodCount: periods.length,
  });

  return html`${identityFields} ${renderTotals(context, rows)} ${renderShortages(context, rows)}
    ${rows.length > 0 && html`<p class="note">${methodText}</p>`}
    ${hasCaveats && html`<p>${t('pdf.claim.hasCaveats')}</p>`}
    <h3>${t('pdf.claim.aboutTitle')}</h3>
    <p class="note">${t('pdf.claim.about')}</p>
    <p class="note"><b>${t('pdf.claim.contents')}</b> ${joinParts(sectionTitles)}</p>
    ${renderSignature(t)}`;
}
