import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { CenteredLayout } from '@/components/layout/CenteredLayout';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

/** Replaces the app when its records cannot be opened, so that it never looks like a new install. */
export function StorageFailure(): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const needsUpdate = useRecords(({ status }) => status === 'unsupportedVersion');
  const [hasRetried, setHasRetried] = useState(false);

  if (needsUpdate) {
    return (
      <CenteredLayout>
        <EmptyState
          icon="arrow-up-circle-outline"
          title={t('storage.update.title')}
          message={t('storage.update.message')}
        />
      </CenteredLayout>
    );
  }
  return (
    <CenteredLayout>
      <EmptyState
        icon="alert-circle-outline"
        tone="negative"
        title={t('storage.failed.title')}
        message={t('storage.failed.message')}
      />
      {hasRetried && <Notice tone="caution" message={t('storage.failed.again')} />}
      <Button
        label={t('common.retry')}
        onPress={() => void database.open().then(() => setHasRetried(true))}
      />
      <RestoreBackupButton />
    </CenteredLayout>
  );
}
