import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/core/ServicesContext';
import { useClockValue } from '@/core/useClockValue';
import { useSave } from '@/core/useSave';
import { endShift, setOnBreak } from '@/features/clock/application/clockActions';
import type { ClockError } from '@/features/clock/domain/clockValidation';
import { getClockStatus } from '@/features/clock/domain/runningShift';
import type { RunningShift } from '@/features/shifts/domain/shift.types';
import { useTheme } from '@/theme/ThemeProvider';

import { ClockButton } from './ClockButton';
import { DiscardShiftButton } from './DiscardShiftButton';
import { EndTimeModal } from './EndTimeModal';
import { RunningShiftSummary } from './RunningShiftSummary';

export function RunningShiftCard({ shift }: { shift: RunningShift }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const services = useServices();
  const { runSave, saveError } = useSave();
  const status = useClockValue((clock) => getClockStatus(shift, clock.getNowMs()));
  const [endError, setEndError] = useState<ClockError>();
  const [isPickingEnd, setIsPickingEnd] = useState(false);
  const isOnBreak = shift.breakStartMs !== undefined;
  const endErrorMessage = endError && t(`today.errors.${endError}`);

  function handleEnd(endMs?: number): void {
    void runSave(async () => {
      const error = await endShift(services, shift, endMs);
      setEndError(error);
      if (error) return;
      services.playSuccessHaptic();
      navigation.navigate('ShiftEditor', { mode: 'edit', shiftId: shift.id, focusTips: true });
    });
  }

  return (
    <Card style={{ borderColor: colors.accent }}>
      <RunningShiftSummary shift={shift} />
      {status === 'current' && !endError ? (
        <>
          <ClockButton kind="end" label={t('today.endShift')} onPress={handleEnd} />
          <Button
            variant="secondary"
            icon="cafe-outline"
            label={t(isOnBreak ? 'today.endBreak' : 'today.startBreak')}
            onPress={() => void runSave(() => setOnBreak(services, !isOnBreak))}
          />
        </>
      ) : (
        <>
          <Notice
            tone="caution"
            message={status === 'current' ? endErrorMessage : t('today.stillWorking')}
          />
          <Button label={t('today.endedAt')} onPress={() => setIsPickingEnd(true)} />
          {status !== 'expired' && (
            <Button variant="secondary" label={t('today.endShift')} onPress={handleEnd} />
          )}
          <DiscardShiftButton />
        </>
      )}
      {isPickingEnd && (
        <EndTimeModal
          shift={shift}
          error={saveError ?? endErrorMessage}
          onConfirm={handleEnd}
          onClose={() => setIsPickingEnd(false)}
        />
      )}
    </Card>
  );
}
