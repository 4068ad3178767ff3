import Constants from 'expo-constants';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { type ErrorEntry, formatErrorEntry, logError, readErrorLog } from '@/core/errorLog';
import { getTemporaryFileUri } from '@/core/temporaryFiles';
import { useServices } from '@/services/ServicesContext';

const REPORT_FILE_NAME = 'Shiftjar-log.txt';

/** Returns the versions of the app and the system, then `entries`, newest first. */
function formatReport(entries: readonly ErrorEntry[]): string {
  const versions = `Shiftjar ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`;
  return [versions, ...entries.map(formatErrorEntry).reverse()].join('\n\n');
}

/** Shows the error log exactly as it would be shared. */
export function ProblemReportModal({ onClose }: { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { files, storage, systemUi } = useServices();
  const [entries, setEntries] = useState<ErrorEntry[]>();
  const [hasShareFailed, setHasShareFailed] = useState(false);
  useEffect(() => void readErrorLog(storage).then(setEntries), [storage]);

  if (!entries) return null;
  const report = formatReport(entries);

  async function shareReport(): Promise<void> {
    if (systemUi.isOpen()) return;
    setHasShareFailed(false);
    try {
      const uri = getTemporaryFileUri(files, REPORT_FILE_NAME);
      files.writeBytes(uri, new TextEncoder().encode(report));
      await systemUi.track(() => files.shareFile(uri, 'text/plain'));
    } catch (error) {
      logError('shareProblemReport', error);
      setHasShareFailed(true);
    }
  }

  return (
    <BottomSheet
      title={t('settings.problem.title')}
      onClose={onClose}
      footer={
        <>
          {hasShareFailed && <Notice tone="negative" message={t('settings.problem.failed')} />}
          <Button icon="share-outline" label={t('settings.problem.share')} onPress={shareReport} />
        </>
      }
    >
      <AppText color="textMuted">
        {t(entries.length > 0 ? 'settings.problem.message' : 'settings.problem.empty')}
      </AppText>
      <Card>
        <AppText selectable variant="detail">
          {report}
        </AppText>
      </Card>
    </BottomSheet>
  );
}
