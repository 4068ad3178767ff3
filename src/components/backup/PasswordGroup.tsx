import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSaveDialog } from '@/components/ui/ConfirmSaveDialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/core/toast';
import { deleteCachedKey } from '@/features/backup/application/backupKeyCache';
import type { BackupKey } from '@/features/backup/domain/backupKey';
import { useServices } from '@/services/ServicesContext';

import { NewPasswordModal } from './NewPasswordModal';

interface PasswordGroupProps {
  hasPassword: boolean;
  onKeyChange: (key: BackupKey | undefined) => void;
}

export function PasswordGroup({ hasPassword, onKeyChange }: PasswordGroupProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [openModal, setOpenModal] = useState<'set' | 'remove'>();

  function applyNewKey(key: BackupKey): void {
    onKeyChange(key);
    setOpenModal(undefined);
    showToast('info', t('backup.password.saved'));
  }

  async function removePassword(): Promise<void> {
    await deleteCachedKey(services);
    onKeyChange(undefined);
    setOpenModal(undefined);
  }

  return (
    <>
      <ListGroup title={t('backup.password.group')}>
        <SwitchRow
          variant="plain"
          icon="lock-closed-outline"
          title={t('backup.password.switch')}
          detail={t(hasPassword ? 'backup.password.onDetail' : 'backup.password.offDetail')}
          value={hasPassword}
          onChange={(isOn) => setOpenModal(isOn ? 'set' : 'remove')}
        />
        {hasPassword && (
          <ListRow
            variant="plain"
            icon="key-outline"
            title={t('backup.password.change')}
            onPress={() => setOpenModal('set')}
          />
        )}
      </ListGroup>
      {openModal === 'set' && (
        <NewPasswordModal onSaved={applyNewKey} onClose={() => setOpenModal(undefined)} />
      )}
      {openModal === 'remove' && (
        <ConfirmSaveDialog
          icon="lock-open-outline"
          title={t('backup.password.removeTitle')}
          message={t('backup.password.removeMessage')}
          confirmLabel={t('backup.password.remove')}
          failureKey="backup.password.failed"
          onConfirm={removePassword}
          onCancel={() => setOpenModal(undefined)}
        />
      )}
    </>
  );
}
