import { getWorkweekRange } from '@/features/pay/domain/workweekRange';
import { listJobShifts } from '@/features/shifts/domain/shiftQueries';
import { completeStep, scaleProgress } from '@/utils/batches';

import type { ClaimPhoto } from '../../domain/claimPhotos';
import { type Html, html } from '../../domain/html';
import { mapInTasks } from '../mapInTasks';
import { renderWorkdayNote } from '../pdf/workdayNote';
import type { JobReportContext } from '../report.types';
import { renderCaveats } from './caveats';
import { listPeriodPay, type PeriodPay } from './claimPay';
import type { Claim } from './claimQueries';
import { listComparisonRows, renderComparisonTable } from './comparisonTable';
import { renderCoverPage } from './coverPage';
import { renderHistory } from './historyTables';
import { renderPeriodSection } from './periodSection';
import { renderPhotoIndex } from './photoIndex';
import { renderRules } from './rulesSection';

function renderCalculationIntro(
  context: JobReportContext,
  { job, range }: Claim,
  periods: readonly PeriodPay[],
): Html {
  const { t } = context;
  const hasTipCredit = periods.some(({ paycheck }) =>
    paycheck.wages.lines.some((line) => line.formula === 'hourly' && line.tipCreditCents > 0),
  );
  return html`<p>${t('pdf.claim.calculationIntro')}</p>
    ${hasTipCredit && html`<p>${t('pdf.claim.tipCredit')}</p>`}
    ${renderWorkdayNote(context, job, range)}`;
}

/** Renders the first page of a claim and the numbered sections that support it. */
export async function renderClaim(
  context: JobReportContext,
  claim: Claim,
  photos: readonly ClaimPhoto[],
): Promise<Html> {
  const { t, job, records } = context;
  // The days that are printed as context affect the amount, so their history and rates count too.
  const printedRange = {
    start: getWorkweekRange(job, claim.range.start).start,
    end: getWorkweekRange(job, claim.range.end).end,
  };
  const printedShifts = listJobShifts(job.id, records.shiftsByMonth, printedRange);
  const periods = await listPeriodPay(scaleProgress(context, 0, 0.3), claim);
  const periodSections = await mapInTasks(scaleProgress(context, 0.3, 0.7), periods, (period) =>
    renderPeriodSection(context, period),
  );
  const history = await renderHistory(scaleProgress(context, 0.7, 0.85), printedShifts);
  const rules = renderRules(context, { ...claim, range: printedRange }, printedShifts);
  const caveats = await renderCaveats(scaleProgress(context, 0.85, 0.9), periods);
  const photoIndex = await renderPhotoIndex(scaleProgress(context, 0.9, 1), photos);
  const comparisonTable =
    claim.comparedPeriods.length > 1 && renderComparisonTable(context, listComparisonRows(periods));
  await completeStep(context, 1);

  const contents = [
    ['periods', comparisonTable],
    ['rules', rules],
    ['caveats', caveats.length > 0 && caveats],
    ['calculation', [renderCalculationIntro(context, claim, periods), periodSections]],
    ['corrections', history.corrections],
    ['firstEntries', history.firstEntries],
    ['photos', photos.length > 0 && photoIndex],
  ] as const;
  const sections = contents
    .filter(([, content]) => content)
    .map(([name, content], index) => ({
      title: `${index + 1}.\u00a0${t(`pdf.claim.sections.${name}`)}`,
      content,
    }));
  const coverPage = renderCoverPage(context, claim, {
    periods,
    sectionTitles: sections.map(({ title }) => title),
    hasCaveats: caveats.length > 0,
  });
  return html`${coverPage}
    <div class="new-page">
      ${sections.map(({ title, content }) => [html`<h2>${title}</h2>`, content])}
    </div>`;
}
