import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSave } from '@/core/useSave';
import { setOnBreak } from '@/features/clock/application/clockActions';
import { useServices } from '@/services/ServicesContext';

export function BreakButton({ isOnBreak }: { isOnBreak: boolean }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { runSave } = useSave();
  return (
    <Button
      variant={isOnBreak ? 'primary' : 'secondary'}
      icon="cafe-outline"
      label={t(isOnBreak ? 'today.endBreak' : 'today.startBreak')}
      onPress={() => void runSave(() => setOnBreak(services, !isOnBreak))}
    />
  );
}
