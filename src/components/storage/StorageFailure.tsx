import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CenteredLayout } from '@/components/layout/CenteredLayout';
import { LockProvider } from '@/components/lock/LockProvider';
import { CoverHost } from '@/components/ui/CoverHost';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { findCopyForStore } from '@/features/backup/application/findSafetyCopy';
import { useSafetyCopySearch } from '@/features/backup/application/useSafetyCopySearch';
import { useRecords } from '@/services/useRecords';

import { StoreRecovery } from './StoreRecovery';

/** The stored settings are unreadable, so the safety copy tells whether the app lock is on. */
function LockableRecovery(): ReactElement {
  const { isSearching, copy } = useSafetyCopySearch(findCopyForStore);
  if (isSearching) {
    return (
      <CenteredLayout>
        <LoadingState />
      </CenteredLayout>
    );
  }
  return (
    <LockProvider isForced={copy?.documents.settings.lockEnabled}>
      <CoverHost>
        <CenteredLayout>
          <StoreRecovery copy={copy} />
        </CenteredLayout>
      </CoverHost>
    </LockProvider>
  );
}

/** Replaces the app when its records cannot be opened, so that it never looks like a new install. */
export function StorageFailure(): ReactElement {
  const { t } = useTranslation();
  const needsUpdate = useRecords(({ status }) => status === 'unsupportedVersion');
  if (!needsUpdate) return <LockableRecovery />;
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
