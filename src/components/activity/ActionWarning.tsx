import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useSave } from '@/core/useSave';
import { dismissNotice } from '@/features/clock/application/noticeActions';
import type {
  ActivityNotice,
  EndUnconfirmedNotice,
  LongShiftNotice,
  TipsMissingNotice,
} from '@/features/clock/domain/activityLog.types';
import { useJob } from '@/features/jobs/application/useJobs';
import { useInstantFormatter } from '@/i18n/useInstantFormatter';
import { useServices } from '@/services/ServicesContext';

interface ActionWarningProps {
  notice: Exclude<ActivityNotice, LongShiftNotice | TipsMissingNotice | EndUnconfirmedNotice>;
}

export function ActionWarning({ notice }: ActionWarningProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useInstantFormatter();
  const services = useServices();
  const { runSave } = useSave();
  const job = useJob('jobId' in notice ? notice.jobId : undefined);

  function getMessage(): string {
    if (notice.kind !== 'actionUnreadable') return t(`activity.${notice.kind}`, { job: job?.name });
    return t('activity.actionUnreadable', { time: formatInstant(notice.queuedAtMs, 'monthDay') });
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
