import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNoticeSlot } from '@/components/ui/NoticeSlot';
import { parseShiftTime } from '@/features/shifts/application/parseShiftForm';
import { formatInterval } from '@/features/shifts/application/shiftText';
import { useShiftFormValue } from '@/features/shifts/application/useShiftForm';
import { findOverlappingShift } from '@/features/shifts/domain/shiftOverlap';
import { findIntervalError, findTimeWarning } from '@/features/shifts/domain/shiftValidation';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useClockValue } from '@/services/useClockValue';
import { useRecordQuery } from '@/services/useRecordQuery';
import type { CalendarDate } from '@/utils/calendarDate';

interface TimeNoticeProps {
  shiftId: string;
  jobId: string;
  date: CalendarDate;
}

/** Shows an error or a warning about the shift's start and end as soon as they change. */
export function TimeNotice({ shiftId, jobId, date }: TimeNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const shift = { id: shiftId, jobId, date, time: useShiftFormValue(parseShiftTime) };
  const error = useRecordQuery((records) => findIntervalError(records, shift));
  const otherShift = useRecordQuery(({ shiftsByMonth }) =>
    findOverlappingShift(shiftsByMonth, shift),
  );
  const warning = useClockValue((clock) => findTimeWarning(shift.time, clock.getNowMs()) ?? false);
  const isVisible = useNoticeSlot('shiftTime', Boolean(error) || Boolean(warning));
  if (!isVisible) return null;

  if (error === 'overlap' && otherShift?.time.kind === 'clock') {
    const { time } = otherShift;
    const message = t('editor.overlapDetail', {
      date: formatter.formatDate(otherShift.date, 'weekdayMonthDay'),
      times: formatInterval(time, time, formatter),
    });
    return <Notice tone="negative" message={message} />;
  }
  if (error) return <Notice tone="negative" message={t(`editor.errors.${error}`)} />;
  return warning ? <Notice tone="caution" message={t(`editor.warnings.${warning}`)} /> : null;
}
