import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useSave } from '@/core/useSave';
import { describeClockError } from '@/features/clock/application/clockErrorText';
import { type EndRequest, endShift } from '@/features/clock/application/endActions';
import type { RunningShift } from '@/features/shifts/domain/shift.types';
import { useServices } from '@/services/ServicesContext';

import { DiscardShiftModal } from './DiscardShiftModal';
import { EndTimeModal } from './EndTimeModal';

interface EndShiftControls {
  /** Ends the shift and, unless that is refused, opens its tip entry. */
  runEnd: (request?: EndRequest) => void;
  /** Why the last end was refused. */
  refusalMessage: string | undefined;
  askForEndTime: () => void;
  askToDiscard: () => void;
  /** The open sheet or dialog, for the caller to render. */
  modal: ReactNode;
}

/** `stoppedAtMs` is when the clock of `shift` stopped, if it has. */
export function useEndShift(
  shift: RunningShift,
  onDiscard: () => Promise<void>,
  stoppedAtMs?: number,
): EndShiftControls {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { runSave, saveError } = useSave();
  const [openModal, setOpenModal] = useState<'endTime' | 'discard' | 'join'>();
  const [lastRequest, setLastRequest] = useState<EndRequest>();
  const [refusalMessage, setRefusalMessage] = useState<string>();

  function runEnd(request?: EndRequest): void {
    void runSave(async () => {
      const error = await endShift(services, shift, request);
      setLastRequest(request);
      if (error === 'plannedShift') return setOpenModal('join');
      if (error) return setRefusalMessage(describeClockError(error, t));
      services.playSuccessHaptic();
      navigation.navigate('ShiftEditor', { mode: 'edit', shiftId: shift.id, focusTips: true });
    });
  }

  function showModal(name?: typeof openModal): void {
    setRefusalMessage(undefined);
    setOpenModal(name);
  }

  const error = refusalMessage ?? saveError;
  const modals = {
    endTime: (
      <EndTimeModal
        shift={shift}
        stoppedAtMs={stoppedAtMs}
        error={error}
        onChange={() => setRefusalMessage(undefined)}
        onConfirm={(endMs) => runEnd({ endMs })}
        onClose={() => showModal()}
      />
    ),
    discard: <DiscardShiftModal onDiscard={onDiscard} onClose={() => showModal()} />,
    join: (
      <ConfirmDialog
        icon="git-merge-outline"
        title={t('today.join.title')}
        message={t('today.join.message')}
        confirmLabel={t('today.join.confirm')}
        error={error}
        onConfirm={() => runEnd({ ...lastRequest, joinsPlannedShift: true })}
        onCancel={() => showModal()}
      />
    ),
  };
  return {
    runEnd,
    refusalMessage: openModal ? undefined : refusalMessage,
    askForEndTime: () => showModal('endTime'),
    askToDiscard: () => showModal('discard'),
    modal: openModal && modals[openModal],
  };
}
