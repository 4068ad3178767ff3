import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useServices } from '@/core/ServicesContext';
import { useSave } from '@/core/useSave';
import { discardRunningShift } from '@/features/clock/application/clockActions';

export function DiscardShiftButton(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { runSave, saveError } = useSave();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerText"
        label={t('today.discard.button')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="trash-outline"
          title={t('today.discard.title')}
          message={t('today.discard.message')}
          confirmLabel={t('today.discard.confirm')}
          error={saveError}
          onConfirm={() => void runSave(() => discardRunningShift(services))}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
