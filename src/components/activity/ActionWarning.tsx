import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/core/ServicesContext';
import { useSave } from '@/core/useSave';
import { dismissNotice } from '@/features/activity/application/noticeActions';
import type {
  ActivityNotice,
  EndUnconfirmedNotice,
  TipsMissingNotice,
} from '@/features/activity/domain/activityLog.types';
import { useJob } from '@/features/jobs/application/useJobs';
import { useFormatter } from '@/i18n/LocaleProvider';
import { getZonedTime } from '@/utils/timeZone';

interface ActionWarningProps {
  notice: Exclude<ActivityNotice, TipsMissingNotice | EndUnconfirmedNotice>;
}

export function ActionWarning({ notice }: ActionWarningProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const services = useServices();
  const { runSave } = useSave();
  const job = useJob('jobId' in notice ? notice.jobId : undefined);

  function getMessage(): string {
    if (notice.kind !== 'actionUnreadable') return t(`activity.${notice.kind}`, { job: job?.name });
    const localTime = getZonedTime(notice.queuedAtMs, services.clock.getTimeZone());
    return t('activity.actionUnreadable', { time: formatDateTime(localTime, 'monthDay') });
  }

  return (
    <Notice
      tone="caution"
      message={getMessage()}
      actions={[
        {
          label: t('activity.dismiss'),
          onPress: () => void runSave(() => dismissNotice(services, notice)),
        },
      ]}
    />
  );
}
