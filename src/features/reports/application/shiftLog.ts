import { getTemporaryFileUri } from '@/core/temporaryFiles';
import { exportShiftsCsv } from '@/features/csvExport/application/exportShiftsCsv';
import type { Job } from '@/features/jobs/domain/job.types';
import { getEarnings } from '@/features/pay/application/payQueries';
import { sumEarnings } from '@/features/pay/domain/earnings';
import { scaleProgress } from '@/utils/batches';
import { type DateRange, splitRangeByMonth } from '@/utils/calendarDate';
import { joinParts } from '@/utils/text';

import { createFileName } from '../domain/fileName';
import type { HtmlContent } from '../domain/html';
import { createCachedFormatter } from './cachedFormatter';
import { mapInTasks } from './mapInTasks';
import { hasEarnings } from './monthEarnings';
import { printDocument } from './pdf/printDocument';
import { renderJobSummary, renderShiftMonth } from './pdf/shiftLogSection';
import type { JobReportContext, ReportContext, ReportFile } from './report.types';

interface ShiftLogScope {
  jobs: readonly Job[];
  range: DateRange;
}

function createShiftLogFileName(
  { t }: ReportContext,
  scope: ShiftLogScope,
  extension: string,
): string {
  const { jobs, range } = scope;
  const jobNames = jobs.length === 1 ? jobs.map((job) => job.name) : [];
  return createFileName(
    [t('reports.shiftLog.title'), ...jobNames, range.start, range.end],
    extension,
  );
}

export async function createShiftLogCsv(
  context: ReportContext,
  scope: ShiftLogScope,
): Promise<ReportFile[]> {
  const { files, records, signal, onProgress } = context;
  const name = createShiftLogFileName(context, scope, 'csv');
  const uri = getTemporaryFileUri(files, name);
  const request = { ...scope, records, locale: context, signal, onProgress };
  files.writeBytes(uri, await exportShiftsCsv(request));
  return [{ uri, name, mimeType: 'text/csv' }];
}

/** The months come first, because they fill the pay cache in short tasks. */
async function renderJob(
  context: JobReportContext,
  range: DateRange,
  includesNotes: boolean,
): Promise<HtmlContent> {
  const { job, records } = context;
  const months = await mapInTasks(
    scaleProgress(context, 0, 0.9),
    splitRangeByMonth(range),
    (monthRange) => ({
      earnings: getEarnings([job], records, monthRange),
      content: renderShiftMonth(context, monthRange, includesNotes),
    }),
  );
  const earnings = sumEarnings(months.map((month) => month.earnings));
  if (!hasEarnings(earnings)) return undefined;
  const summary = await renderJobSummary(scaleProgress(context, 0.9, 1), range, earnings);
  return [summary, months.map((month) => month.content)];
}

export async function createShiftLogPdf(
  context: ReportContext,
  { includesNotes, ...scope }: ShiftLogScope & { includesNotes: boolean },
): Promise<ReportFile[]> {
  const { t, records } = context;
  const formatter = createCachedFormatter(context.formatter);
  const { jobs, range } = scope;
  const sections: HtmlContent[] = [];
  for (const [index, job] of jobs.entries()) {
    const jobContext = scaleProgress(
      { ...context, formatter, job, currency: job.currency },
      index / jobs.length,
      (index + 1) / jobs.length,
    );
    sections.push(await renderJob(jobContext, range, includesNotes));
  }
  const file = await printDocument(context, {
    ...scope,
    fileName: createShiftLogFileName(context, scope, 'pdf'),
    title: t('reports.shiftLog.title'),
    subtitle: joinParts([records.settings.workerName, formatter.formatDateRange(range)]),
    body: sections,
  });
  return [file];
}
