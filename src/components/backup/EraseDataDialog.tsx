import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConfirmDialogProps } from '@/components/ui/ConfirmDialog';
import { ConfirmSaveDialog } from '@/components/ui/ConfirmSaveDialog';
import { eraseAllData } from '@/features/backup/application/eraseAllData';
import { useServices } from '@/services/ServicesContext';

type EraseDataDialogProps = Pick<ConfirmDialogProps, 'title' | 'message' | 'onCancel' | 'children'>;

export function EraseDataDialog(props: EraseDataDialogProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <ConfirmSaveDialog
      {...props}
      isDestructive
      icon="trash-outline"
      confirmLabel={t('backup.erase.confirm')}
      failureKey="backup.erase.failed"
      onConfirm={() => eraseAllData(services)}
    />
  );
}
