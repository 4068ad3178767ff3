import { useCallback, useState } from 'react';

import { logError } from '@/core/errorLog';
import { showToast } from '@/core/toast';
import { useCancellableTask } from '@/core/useCancellableTask';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

import type { ReportFile, ReportGenerator } from './report.types';

interface ReportSharing {
  /** Undefined while no report is being generated. */
  progress: number | undefined;
  /** The files of a report that has several. The share sheet takes one at a time. */
  parts: readonly ReportFile[];
  shareReport: (generateReport: ReportGenerator) => Promise<void>;
  shareFile: (file: ReportFile) => Promise<void>;
  cancelReport: () => void;
  clearParts: () => void;
}

export function useReportSharing(): ReportSharing {
  const services = useServices();
  const locale = useLocale();
  const { t } = locale;
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [parts, setParts] = useState<ReportFile[]>([]);

  const showFailure = useCallback(
    (error: unknown) => {
      logError('shareReport', error);
      setParts([]);
      showToast('error', t('reports.failed'));
    },
    [t],
  );

  const shareFile = useCallback(
    async ({ uri, mimeType }: ReportFile) => {
      const { files, systemUi } = services;
      // Android rejects a second share while its sheet is open.
      if (systemUi.isOpen()) return;
      await systemUi.track(() => files.shareFile(uri, mimeType)).catch(showFailure);
    },
    [services, showFailure],
  );

  const shareReport = useCallback(
    async (generateReport: ReportGenerator) => {
      const { clock, database, files, pdfPrinter } = services;
      const reportFiles = await runTask(async (options) => {
        await database.loadHistory();
        const records = database.store.getState();
        return generateReport({ ...locale, ...options, records, clock, files, pdfPrinter });
      }).catch(showFailure);
      if (!reportFiles?.[0]) return;
      if (reportFiles.length > 1) setParts(reportFiles);
      else await shareFile(reportFiles[0]);
    },
    [services, locale, runTask, shareFile, showFailure],
  );

  return {
    progress,
    parts,
    shareReport,
    shareFile,
    cancelReport: cancelTask,
    clearParts: () => setParts([]),
  };
}
