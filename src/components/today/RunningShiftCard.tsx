import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { discardRunningShift, endShift } from '@/features/clock/application/clockActions';
import { getClockStatus } from '@/features/clock/domain/runningShift';
import type { RunningShift } from '@/features/shifts/domain/shift.types';
import { useServices } from '@/services/ServicesContext';
import { useClockValue } from '@/services/useClockValue';
import { useTheme } from '@/theme/ThemeProvider';

import { BreakButton } from './BreakButton';
import { ClockButton } from './ClockButton';
import { DiscardShiftModal } from './DiscardShiftModal';
import { EndTimeModal } from './EndTimeModal';
import { RunningShiftSummary } from './RunningShiftSummary';
import { StartTimeModal } from './StartTimeModal';
import { useEndShift } from './useEndShift';

export function RunningShiftCard({ shift }: { shift: RunningShift }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const services = useServices();
  const { runEnd, refusalMessage, errorMessage } = useEndShift(shift.id);
  const status = useClockValue((clock) => getClockStatus(shift, clock.getNowMs()));
  const [openModal, setOpenModal] = useState<'startTime' | 'endTime' | 'discard'>();
  const isOnBreak = shift.breakStartMs !== undefined;
  const needsConfirmation = status !== 'current';

  function handleEnd(endMs?: number): void {
    runEnd(() => endShift(services, shift, endMs));
  }

  function closeModal(): void {
    setOpenModal(undefined);
  }

  return (
    <Card style={{ borderColor: colors.accent }}>
      <RunningShiftSummary shift={shift} onEdit={() => setOpenModal('startTime')} />
      {(needsConfirmation || refusalMessage !== undefined) && (
        <Notice
          tone="caution"
          title={needsConfirmation ? t('activity.labels.openToConfirm') : undefined}
          message={refusalMessage ?? t('today.stillWorking')}
          actions={[
            { label: t('today.endedAt'), onPress: () => setOpenModal('endTime') },
            { label: t('today.discard.button'), onPress: () => setOpenModal('discard') },
          ]}
        />
      )}
      {status !== 'expired' && (
        <>
          <ClockButton
            kind="end"
            label={t('today.endShift')}
            isMuted={isOnBreak}
            onPress={handleEnd}
          />
          <BreakButton isOnBreak={isOnBreak} />
        </>
      )}
      {openModal === 'startTime' && <StartTimeModal shift={shift} onClose={closeModal} />}
      {openModal === 'endTime' && (
        <EndTimeModal
          shift={shift}
          error={errorMessage}
          onConfirm={handleEnd}
          onClose={closeModal}
        />
      )}
      {openModal === 'discard' && (
        <DiscardShiftModal
          onDiscard={() => discardRunningShift(services, shift)}
          onClose={closeModal}
        />
      )}
    </Card>
  );
}
