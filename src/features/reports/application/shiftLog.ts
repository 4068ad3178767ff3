import { getTemporaryFileUri } from '@/core/temporaryFiles';
import { exportShiftsCsv } from '@/features/csvExport/application/exportShiftsCsv';
import type { Job } from '@/features/jobs/domain/job.types';
import { listShiftsInRange } from '@/features/shifts/domain/shiftQueries';
import { completeStep } from '@/utils/batches';
import { type DateRange, getMonth } from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';
import { joinParts } from '@/utils/text';

import { createFileName } from '../domain/fileName';
import type { Html } from '../domain/html';
import { printDocument } from './pdf/printDocument';
import { renderJobSummary, renderShiftMonth } from './pdf/shiftLogSection';
import type { ReportContext, ReportFile } from './report.types';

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

async function renderSections(context: ReportContext, scope: ShiftLogScope): Promise<Html[]> {
  const { jobs, range } = scope;
  const shifts = listShiftsInRange(context.records.shiftsByMonth, range);
  const sections: Html[] = [];
  for (const [jobIndex, job] of jobs.entries()) {
    const jobShifts = shifts.filter((shift) => shift.jobId === job.id);
    const months = [...groupBy(jobShifts, (shift) => getMonth(shift.date))];
    if (months.length > 0) sections.push(renderJobSummary(context, job, range));
    for (const [monthIndex, [month, monthShifts]] of months.entries()) {
      sections.push(renderShiftMonth(context, job, month, monthShifts));
      await completeStep(context, (jobIndex + monthIndex / months.length) / jobs.length);
    }
  }
  return sections;
}

export async function createShiftLogPdf(
  context: ReportContext,
  scope: ShiftLogScope,
): Promise<ReportFile[]> {
  const { t, formatter, records } = context;
  const file = await printDocument(context, {
    ...scope,
    fileName: createShiftLogFileName(context, scope, 'pdf'),
    title: t('reports.shiftLog.title'),
    subtitle: joinParts([records.settings.workerName, formatter.formatDateRange(scope.range)]),
    body: await renderSections(context, scope),
  });
  return [file];
}
