import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LongShiftPrompt } from '@/components/activity/LongShiftPrompt';
import { Notice } from '@/components/ui/Notice';
import { useNoticeSlot } from '@/components/ui/NoticeSlot';
import { useSave } from '@/core/useSave';
import { deleteShift } from '@/features/shifts/application/shiftActions';
import { useShiftFormValue } from '@/features/shifts/application/useShiftForm';
import { hasEdits } from '@/features/shifts/domain/editHistory';
import { hasTips } from '@/features/shifts/domain/netTips';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';
import { MS_PER_MINUTE } from '@/utils/localTime';

interface ClockedShiftNoticeProps {
  shift: Shift;
  onShowTimes: () => void;
  onDeleted: () => void;
}

/** Asks about a clock that ran for very long, or for under a minute, until its times are edited. */
export function ClockedShiftNotice({
  shift,
  onShowTimes,
  onDeleted,
}: ClockedShiftNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const { runSave } = useSave();
  const notice = useRecords(({ activityLog }) =>
    activityLog.notices
      .filter((candidate) => candidate.kind === 'longShift')
      .find(({ shiftId }) => shiftId === shift.id),
  );
  const { time } = shift;
  const isUnderAMinute = time.kind === 'clock' && time.endMs - time.startMs < MS_PER_MINUTE;
  const isAccidental = isUnderAMinute && !hasEdits(shift) && !hasTips(shift);
  const hasSavedTimes = useShiftFormValue(
    ({ timeKind, clockTime }) =>
      timeKind === 'clock' &&
      time.kind === 'clock' &&
      clockTime.startMs === time.startMs &&
      clockTime.endMs === time.endMs,
  );
  const isDue = hasSavedTimes && (notice !== undefined || isAccidental);
  const isVisible = useNoticeSlot('clockedShift', isDue);

  async function discardShift(): Promise<void> {
    await deleteShift(services, shift.id);
    onDeleted();
  }

  if (!isVisible) return null;
  if (notice) return <LongShiftPrompt notice={notice} onFix={onShowTimes} />;
  return (
    <Notice
      tone="caution"
      message={t('activity.shortShift')}
      actions={[{ label: t('today.discard.confirm'), onPress: () => void runSave(discardShift) }]}
    />
  );
}
