import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import type { RootScreenProps } from '@/navigation/navigation.types';
import { useToday } from '@/services/useClockValue';

/** Replaces the editor of a new shift with that of a new pay item, on its calendar day or today. */
export function PayItemChip({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute<RootScreenProps<'ShiftEditor'>['route']>();
  const today = useToday();
  const date = params.mode === 'add' && params.date ? params.date : today;
  return (
    <Chip
      label={t('payItems.notAShift')}
      onPress={() => navigation.dispatch(StackActions.replace('PayItemEditor', { jobId, date }))}
    />
  );
}
