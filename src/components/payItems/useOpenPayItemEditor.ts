import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

import type { RootScreenProps } from '@/navigation/navigation.types';
import { useToday } from '@/services/useClockValue';

/** Returns a function that replaces a new shift with a new pay item, on its calendar day or today. */
export function useOpenPayItemEditor(jobId: string): () => void {
  const navigation = useNavigation();
  const { params } = useRoute<RootScreenProps<'ShiftEditor'>['route']>();
  const today = useToday();
  const date = params.mode === 'add' && params.date ? params.date : today;
  return () => navigation.dispatch(StackActions.replace('PayItemEditor', { jobId, date }));
}
