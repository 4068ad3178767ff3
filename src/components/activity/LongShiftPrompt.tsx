import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useSave } from '@/core/useSave';
import { dismissNotice } from '@/features/clock/application/noticeActions';
import type { LongShiftNotice } from '@/features/clock/domain/activityLog.types';
import { findLongShift } from '@/features/clock/domain/activityNotices';
import { getShiftLocalTime } from '@/features/shifts/domain/clockTime';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { useRecordQuery } from '@/services/useRecordQuery';
import { countMinutesBetween } from '@/utils/localTime';

interface LongShiftPromptProps {
  notice: LongShiftNotice;
  /** Leads to the shift's times. The default opens the editor. */
  onFix?: () => void;
}

export function LongShiftPrompt({ notice, onFix }: LongShiftPromptProps): ReactElement | null {
  const { t, formatter } = useLocale();
  const navigation = useNavigation();
  const services = useServices();
  const { runSave } = useSave();
  const time = useRecordQuery(({ shiftsByMonth }) => findLongShift(notice, shiftsByMonth)?.time);
  if (time?.kind !== 'clock') return null;

  function openEditor(): void {
    navigation.navigate('ShiftEditor', { mode: 'edit', shiftId: notice.shiftId });
  }

  return (
    <Notice
      tone="caution"
      title={t('activity.longShift.title', {
        duration: formatter.formatDuration(countMinutesBetween(time.startMs, time.endMs)),
      })}
      message={t('activity.longShift.message', {
        end: formatter.formatDateTime(getShiftLocalTime(time, time.endMs), 'monthDay'),
      })}
      actions={[
        { label: t('jobs.rate.check.cancel'), onPress: onFix ?? openEditor },
        {
          label: t('jobs.rate.check.confirm'),
          onPress: () => void runSave(() => dismissNotice(services, notice)),
        },
      ]}
    />
  );
}
