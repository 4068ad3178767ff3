import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LongShiftPrompt } from '@/components/activity/LongShiftPrompt';
import { Notice } from '@/components/ui/Notice';
import { useSave } from '@/core/useSave';
import { deleteShift } from '@/features/shifts/application/shiftActions';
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

/** Asks about a clock that ran for very long, or for under a minute. */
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

  async function discardShift(): Promise<void> {
    await deleteShift(services, shift.id);
    onDeleted();
  }

  if (notice) return <LongShiftPrompt notice={notice} onFix={onShowTimes} />;
  if (!isUnderAMinute || hasEdits(shift) || hasTips(shift)) return null;
  return (
    <Notice
      tone="caution"
      message={t('activity.shortShift')}
      actions={[{ label: t('today.discard.confirm'), onPress: () => void runSave(discardShift) }]}
    />
  );
}
