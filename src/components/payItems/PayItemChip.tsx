import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import type { PayItemOrigin } from '@/features/payItems/application/payItemForm';

/** Replaces the editor of a new shift with that of a new pay item. */
export function PayItemChip({ jobId, date }: PayItemOrigin): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Chip
      label={t('payItems.notAShift')}
      onPress={() => navigation.dispatch(StackActions.replace('PayItemEditor', { jobId, date }))}
    />
  );
}
