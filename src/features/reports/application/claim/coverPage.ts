import { sumBy } from '@/utils/collections';
import { joinParts } from '@/utils/text';

import { getEmployerName } from '../../domain/employers';
import { type Html, html } from '../../domain/html';
import { renderFields } from '../pdf/fields';
import type { ReportContext } from '../report.types';
import type { PeriodPay } from './claimPay';
import type { Claim } from './claimQueries';

export function renderCoverPage(
  { t, formatter, records }: ReportContext,
  { job, range, shifts, comparedPeriods, unpaidCents }: Claim,
  periods: readonly PeriodPay[],
  sectionTitles: readonly string[],
): Html {
  const { workerName, workerAddress } = records.settings;
  const workedMinutes = sumBy(periods, ({ pay }) => pay.workedMinutes);
  const overtimeMinutes = sumBy(periods, ({ pay }) => pay.overtimeMinutes);
  const identityFields = [
    renderFields(
      [t('pdf.claim.worker'), joinParts([workerName, workerAddress], '\n')],
      [t('pdf.claim.employer'), joinParts([getEmployerName(job), job.employerAddress], '\n')],
    ),
    renderFields([t('pdf.dates'), formatter.formatDateRange(range)], [t('common.job'), job.name]),
  ];
  const totalFields = renderFields(
    [t('pdf.shifts'), formatter.formatNumber(shifts.length)],
    [t('pdf.hours'), formatter.formatDuration(workedMinutes)],
    [t('pdf.overtime'), formatter.formatDuration(overtimeMinutes)],
    [t('pdf.claim.periodsWithStub'), `${comparedPeriods.length} / ${periods.length}`],
  );
  const unpaidTotal = html`${t('pdf.claim.unpaidTotal')}
    <strong>${formatter.formatMoney(unpaidCents, job.currency)}</strong>
    <small>${t('pdf.claim.unpaidMethod')}</small>`;

  return html`${identityFields}
    <div class="highlight">
      ${comparedPeriods.length > 0 ? unpaidTotal : t('pdf.claim.noUnpaidTotal')}
    </div>
    ${totalFields}
    <h3>${t('pdf.claim.contents')}</h3>
    ${sectionTitles.map((title) => html`<div>${title}</div>`)}
    <h3>${t('pdf.claim.aboutTitle')}</h3>
    <p>${t('pdf.claim.about')}</p>
    ${renderFields([t('pdf.signature')], [t('pdf.date')])}`;
}
