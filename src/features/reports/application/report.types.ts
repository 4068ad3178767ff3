import type { Records } from '@/database/database.types';
import type { Job } from '@/features/jobs/domain/job.types';
import type { Locale } from '@/i18n/locale';
import type { Services } from '@/services/services.types';
import type { BatchOptions } from '@/utils/batches';

/** Everything that a report is made from. `records` must hold the whole history. */
export interface ReportContext
  extends Locale, BatchOptions, Pick<Services, 'clock' | 'files' | 'pdfPrinter'> {
  records: Records;
}

/** The context of the part of a report that is about one job. */
export interface JobReportContext extends ReportContext {
  job: Job;
  currency: string;
}

export interface ReportFile {
  uri: string;
  name: string;
  mimeType: string;
}

export type ReportGenerator = (context: ReportContext) => Promise<ReportFile[]>;
