import type { Job } from '@/features/jobs/domain/job.types';
import { getTerms } from '@/features/jobs/domain/terms';
import type { DateRange } from '@/utils/calendarDate';

import { html, type HtmlContent } from '../../domain/html';
import type { ReportContext } from '../report.types';

/** Explains why a list of whole shifts can have other hours than the wages beside it. */
export function renderWorkdayNote(
  { t, formatter }: ReportContext,
  job: Job,
  range: DateRange,
): HtmlContent {
  const { workdayStartMinute } = getTerms(job, range.end);
  if (workdayStartMinute === undefined) return undefined;
  const time = formatter.formatTime(workdayStartMinute);
  return html`<p class="note">${t('pdf.workdayNote', { time })}</p>`;
}
