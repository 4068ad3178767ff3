import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { useModalState } from '@/components/ui/useModalState';
import { useChangesSinceBackup } from '@/features/backup/application/useChangesSinceBackup';

import { EraseDataDialog } from './EraseDataDialog';
import { formatChangeCounts } from './recordCountText';
import { useLastBackupText } from './useLastBackupText';

function LastBackupNotice({ onBackUp }: { onBackUp: () => void }): ReactElement {
  const { t } = useTranslation();
  const lastBackupText = useLastBackupText();
  const changes = useChangesSinceBackup();
  if (!changes) return <LoadingState />;
  const changeLines = formatChangeCounts(changes, t);
  return (
    <Notice
      tone={changeLines.length > 0 ? 'caution' : 'accent'}
      message={[lastBackupText, ...changeLines].join('\n')}
      actions={[{ label: t('backup.erase.backUpFirst'), onPress: onBackUp }]}
    />
  );
}

export function EraseDataRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmModal = useModalState();

  function openBackupScreen(): void {
    confirmModal.close();
    navigation.navigate('Backup');
  }

  return (
    <>
      <ListRow
        variant="plain"
        tone="negative"
        icon="trash-outline"
        title={t('backup.erase.action')}
        onPress={confirmModal.open}
      />
      {confirmModal.isOpen && (
        <EraseDataDialog
          title={t('backup.erase.title')}
          message={t('backup.erase.message')}
          onCancel={confirmModal.close}
        >
          <LastBackupNotice onBackUp={openBackupScreen} />
        </EraseDataDialog>
      )}
    </>
  );
}
