import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/core/ServicesContext';
import { useRecords } from '@/core/storage/useRecords';
import { useSave } from '@/core/useSave';
import { dismissNotice } from '@/features/activity/application/noticeActions';
import type { TipsMissingNotice } from '@/features/activity/domain/activityLog.types';
import { findShiftWithoutTips } from '@/features/activity/domain/activityNotices';
import { useJob } from '@/features/jobs/application/useJobs';
import { getShiftLocalTime } from '@/features/shifts/domain/clockTime';
import { useFormatter } from '@/i18n/LocaleProvider';

export function TipsPrompt({ notice }: { notice: TipsMissingNotice }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const navigation = useNavigation();
  const services = useServices();
  const { runSave } = useSave();
  const shift = useRecords(({ shiftsByMonth }) => findShiftWithoutTips(notice, shiftsByMonth));
  const job = useJob(shift?.jobId);
  if (!job || shift?.time.kind !== 'clock') return null;

  function openEditor(): void {
    navigation.navigate('ShiftEditor', { mode: 'edit', shiftId: notice.shiftId, focusTips: true });
  }

  const localEnd = getShiftLocalTime(shift.time, shift.time.endMs);
  return (
    <Notice
      tone="positive"
      title={t('activity.tipsMissing.title')}
      message={`${job.name} · ${formatDateTime(localEnd, 'monthDay')}`}
      actions={[
        { label: t('activity.tipsMissing.add'), onPress: openEditor },
        {
          label: t('activity.tipsMissing.skip'),
          onPress: () => void runSave(() => dismissNotice(services, notice)),
        },
      ]}
    />
  );
}
