import { sumBy } from '@/utils/collections';
import { joinParts } from '@/utils/text';

import { getEmployerName } from '../../domain/employers';
import { html, type Html } from '../../domain/html';
import { renderFields } from '../documents/fields';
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
      [t('documents.claim.worker'), joinParts([workerName, workerAddress], '\n')],
      [t('documents.claim.employer'), joinParts([getEmployerName(job), job.employerAddress], '\n')],
    ),
    renderFields(
      [t('documents.dates'), formatter.formatDateRange(range)],
      [t('common.job'), job.name],
    ),
  ];
  const totalFields = renderFields(
    [t('documents.shifts'), formatter.formatNumber(shifts.length)],
    [t('documents.hours'), formatter.formatDuration(workedMinutes)],
    [t('documents.overtime'), formatter.formatDuration(overtimeMinutes)],
    [t('documents.claim.periodsWithStub'), `${comparedPeriods.length} / ${periods.length}`],
  );
  const unpaidTotal = html`${t('documents.claim.unpaidTotal')}
    <strong>${formatter.formatMoney(unpaidCents, job.currency)}</strong>
    <small>${t('documents.claim.unpaidMethod')}</small>`;

  return html`${identityFields}
    <div class="highlight">
      ${comparedPeriods.length > 0 ? unpaidTotal : t('documents.claim.noUnpaidTotal')}
    </div>
    ${totalFields}
    <h3>${t('documents.claim.contents')}</h3>
    ${sectionTitles.map((title) => html`<div>${title}</div>`)}
    <h3>${t('documents.claim.aboutTitle')}</h3>
    <p>${t('documents.claim.about')}</p>
    ${renderFields([t('documents.signature')], [t('documents.date')])}`;
}
