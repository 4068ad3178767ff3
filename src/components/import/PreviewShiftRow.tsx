import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShiftRowView } from '@/components/shifts/ShiftRowView';
import type { ShiftRow } from '@/features/import/domain/import.types';
import { getShiftEarnings } from '@/features/pay/application/payQueries';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useRecords } from '@/services/useRecords';
import { getMonth } from '@/utils/calendarDate';
import { joinParts } from '@/utils/text';

interface PreviewShiftRowProps {
  row: ShiftRow;
  shift: Shift;
  /** The shifts after the import, on which the overtime of `shift` depends. */
  shiftsByMonth: ShiftsByMonth;
}

export function PreviewShiftRow({
  row: { job, lineNumber },
  shift,
  shiftsByMonth,
}: PreviewShiftRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const payItems = useRecords((records) => records.payItems);
  return (
    <ShiftRowView
      job={job}
      shift={shift}
      earnings={getShiftEarnings(job, { shiftsByMonth, payItems }, shift)}
      excerpt={joinParts([formatMonth(getMonth(shift.date)), t('importer.line', { lineNumber })])}
    />
  );
}
