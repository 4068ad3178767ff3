import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecordSummaryCard } from '@/components/backup/RecordSummaryCard';
import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { ProblemReportButton } from '@/components/settings/ProblemReportButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { useSave } from '@/core/useSave';
import { restoreBackup } from '@/features/backup/application/restoreBackup';
import type { ValidatedBackup } from '@/features/backup/application/validateBackup';
import { summarizeRecords } from '@/features/backup/domain/recordSummary';
import { useInstantFormatter } from '@/i18n/useInstantFormatter';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

import { StartOverButton } from './StartOverButton';

/** The ways out of a store that cannot be opened, or that opened without its records. */
export function StoreRecovery({ copy }: { copy: ValidatedBackup | undefined }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { formatInstant } = useInstantFormatter();
  const fault = useRecords(({ status }) => (status === 'ready' ? 'lost' : 'failed'));
  const { runSave, isSaving, saveError } = useSave('storage.safetyCopy.failed');
  const [hasRetried, setHasRetried] = useState(false);

  if (isSaving) return <LoadingState />;
  return (
    <>
      <EmptyState
        icon="alert-circle-outline"
        tone="negative"
        title={t('storage.failed.title')}
        message={t(`storage.${fault}.message`)}
      />
      {hasRetried && !saveError && <Notice tone="caution" message={t('storage.failed.again')} />}
      {fault === 'failed' && (
        <Button
          label={t('common.retry')}
          onPress={() => void services.database.open().then(() => setHasRetried(true))}
        />
      )}
      {copy && (
        <>
          <View>
            <RecordSummaryCard
              title={t('storage.safetyCopy.title', {
                time: formatInstant(copy.manifest.createdAtMs),
              })}
              summary={summarizeRecords({ ...copy.documents, shiftsByMonth: copy.shiftsByMonth })}
            />
          </View>
          {saveError && <Notice tone="negative" message={saveError} />}
          <Button
            variant={fault === 'lost' ? 'primary' : 'secondary'}
            label={t('storage.safetyCopy.recover')}
            onPress={() => void runSave(() => restoreBackup(services, copy))}
          />
        </>
      )}
      <View>
        <RestoreBackupButton />
        <ProblemReportButton />
        {fault === 'lost' && <StartOverButton />}
      </View>
    </>
  );
}
