import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CenteredLayout } from '@/components/layout/CenteredLayout';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRecords } from '@/services/useRecords';

import { StoreRecovery } from './StoreRecovery';

/** Replaces the app when its records cannot be opened, so that it never looks like a new install. */
export function StorageFailure(): ReactElement {
  const { t } = useTranslation();
  const needsUpdate = useRecords(({ status }) => status === 'unsupportedVersion');
  return (
    <CenteredLayout>
      {needsUpdate ? (
        <EmptyState
          icon="arrow-up-circle-outline"
          title={t('storage.update.title')}
          message={t('storage.update.message')}
        />
      ) : (
        <StoreRecovery />
      )}
    </CenteredLayout>
  );
}
