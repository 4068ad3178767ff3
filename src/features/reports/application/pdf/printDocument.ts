import { getLocalNow } from '@/core/clock';
import { getTemporaryFileUri } from '@/core/temporaryFiles';
import type { Job } from '@/features/jobs/domain/job.types';
import { getJobRuleSet } from '@/features/jobs/domain/terms';
import { completeStep } from '@/utils/batches';
import { type DateRange, filterMonthsInRange } from '@/utils/calendarDate';
import { joinParts } from '@/utils/text';

import { type Html, html, type HtmlContent } from '../../domain/html';
import { getPageLayout, type PageLayout } from '../../domain/pageLayout';
import type { ReportContext, ReportFile } from '../report.types';
import { renderStyles } from './documentStyles';

interface ReportDocument {
  fileName: string;
  title: string;
  subtitle: string;
  /** The first job's country decides the paper size. */
  jobs: readonly Job[];
  range: DateRange;
  body: HtmlContent;
}

function renderDamageWarning(context: ReportContext, range: DateRange): HtmlContent {
  const { t, formatter, records } = context;
  const months = filterMonthsInRange(records.damagedMonths, range)
    .sort()
    .map((month) => formatter.formatMonth(month))
    .join(', ');
  return months && html`<p class="highlight">${t('shifts.missing.message', { months })}</p>`;
}

function renderDocument(
  context: ReportContext,
  document: ReportDocument,
  layout: PageLayout,
): Html {
  const { t, formatter, clock, language, records } = context;
  const date = formatter.formatDateTime(getLocalNow(clock));
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${document.title}</title>
        ${renderStyles(layout, joinParts([records.settings.workerName, document.title]))}
      </head>
      <body>
        <header>
          <h1>${document.title}</h1>
          <p>${document.subtitle}</p>
          <p class="note">${t('pdf.madeWith', { date })} · ${t('common.disclaimer')}</p>
        </header>
        ${renderDamageWarning(context, document.range)} ${document.body}
      </body>
    </html>`;
}

/** Prints `document` to a temporary PDF file. */
export async function printDocument(
  context: ReportContext,
  document: ReportDocument,
): Promise<ReportFile> {
  const { files, pdfPrinter, deviceLocale } = context;
  const [jobCountryCode] = document.jobs.map(
    (job) => getJobRuleSet(job, document.range.end).countryCode,
  );
  const layout = getPageLayout(jobCountryCode ?? deviceLocale.regionCode);
  // A long body is several megabytes, so it is copied in a task of its own.
  await completeStep(context, 1);
  const { markup } = renderDocument(context, document, layout);
  const uri = getTemporaryFileUri(files, document.fileName);
  await files.moveFile(await pdfPrinter.printToFile(markup, layout), uri);
  return { uri, name: document.fileName, mimeType: 'application/pdf' };
}
