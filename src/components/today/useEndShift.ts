import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave } from '@/core/useSave';
import type { ClockError } from '@/features/clock/domain/clockValidation';
import { useServices } from '@/services/ServicesContext';

interface EndShiftControls {
  /** Runs `saveEnd` and, unless it is refused, opens the shift's tip entry. */
  runEnd: (saveEnd: () => Promise<ClockError | undefined>) => void;
  /** Why the last end was refused. */
  refusalMessage: string | undefined;
  /** Why the last end was refused or could not be stored. */
  errorMessage: string | undefined;
}

export function useEndShift(shiftId: string): EndShiftControls {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playSuccessHaptic } = useServices();
  const { runSave, saveError } = useSave();
  const [clockError, setClockError] = useState<ClockError>();
  const refusalMessage = clockError && t(`today.errors.${clockError}`);

  function runEnd(saveEnd: () => Promise<ClockError | undefined>): void {
    void runSave(async () => {
      const error = await saveEnd();
      setClockError(error);
      if (error) return;
      playSuccessHaptic();
      navigation.navigate('ShiftEditor', { mode: 'edit', shiftId, focusTips: true });
    });
  }

  return { runEnd, refusalMessage, errorMessage: saveError ?? refusalMessage };
}
