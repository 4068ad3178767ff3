import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { CreatedBackup } from '@/features/backup/application/createBackup';
import type { BackupDelivery } from '@/features/backup/application/useBackupDelivery';

interface DeliveryButtonsProps {
  backup: CreatedBackup;
  delivery: BackupDelivery;
}

export function DeliveryButtons({ backup, delivery }: DeliveryButtonsProps): ReactElement {
  const { t } = useTranslation();
  if (delivery.status === 'unconfirmed') {
    return (
      <>
        <Button label={t('backup.shared.yes')} onPress={() => delivery.confirmDelivery(backup)} />
        <Button
          variant="secondary"
          label={t('backup.shared.no')}
          onPress={delivery.resetDelivery}
        />
      </>
    );
  }
  return (
    <>
      {delivery.status === 'failed' && (
        <Notice tone="negative" message={t('backup.create.deliveryFailed')} />
      )}
      <Button
        icon="folder-outline"
        label={t('backup.create.save')}
        isLoading={delivery.status === 'saving'}
        onPress={() => delivery.saveToDirectory(backup)}
      />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('backup.create.share')}
        onPress={() => delivery.shareBackup(backup)}
      />
    </>
  );
}
