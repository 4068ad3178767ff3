import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useRestoreFlow } from '@/features/backup/application/useRestoreFlow';

import { RestoreModal } from './RestoreModal';

export function RestoreBackupButton(): ReactElement {
  const { t } = useTranslation();
  const flow = useRestoreFlow();
  return (
    <>
      <Button variant="text" label={t('backup.restore.action')} onPress={flow.pickBackup} />
      <RestoreModal flow={flow} />
    </>
  );
}
