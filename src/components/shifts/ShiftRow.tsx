import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { getShiftEarnings } from '@/features/pay/application/payQueries';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';

import { ShiftRowView, type ShiftRowViewProps } from './ShiftRowView';

/** The row of a stored shift, which opens its editor. */
export const ShiftRow = memo(function ShiftRow(
  props: Omit<ShiftRowViewProps, 'earnings' | 'onPress'>,
): ReactElement | null {
  const { job, shift } = props;
  const navigation = useNavigation();
  const earnings = useFocusedRecordQuery((records) => getShiftEarnings(job, records, shift));
  if (!earnings) return null;
  return (
    <ShiftRowView
      {...props}
      earnings={earnings}
      onPress={() => navigation.navigate('ShiftEditor', { mode: 'edit', shiftId: shift.id })}
    />
  );
});
