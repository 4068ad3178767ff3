import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { logError } from '@/core/errorLog';
import { useServices } from '@/services/ServicesContext';

import { listDrafts, type ShiftDraft } from './shiftDrafts';

/** Lists the stored drafts each time that the screen gains focus. */
export function useShiftDrafts(): ShiftDraft[] {
  const services = useServices();
  const [drafts, setDrafts] = useState<ShiftDraft[]>([]);
  useFocusEffect(
    useCallback(() => {
      listDrafts(services).then(setDrafts, (error: unknown) => logError('listDrafts', error));
    }, [services]),
  );
  return drafts;
}
