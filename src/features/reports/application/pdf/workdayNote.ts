import type { Job } from '@/features/jobs/domain/job.types';

import { html, type HtmlContent } from '../../domain/html';
import type { ReportContext } from '../report.types';

/** Explains why a list of whole shifts can have other hours than the wages beside it. */
export function renderWorkdayNote({ t, formatter }: ReportContext, job: Job): HtmlContent {
  if (job.workdayStartMinute === undefined) return undefined;
  const time = formatter.formatTime(job.workdayStartMinute);
  return html`<p class="note">${t('pdf.workdayNote', { time })}</p>`;
}
