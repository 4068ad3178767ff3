import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEndShift } from '@/components/today/useEndShift';
import { Notice } from '@/components/ui/Notice';
import { dismissNotice } from '@/features/clock/application/noticeActions';
import type { EndUnconfirmedNotice } from '@/features/clock/domain/activityLog.types';
import { findPlannedShift } from '@/features/clock/domain/clockValidation';
import { completeShift, getLocalStart } from '@/features/clock/domain/runningShift';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { useRecordQuery } from '@/services/useRecordQuery';
import { getZonedTime } from '@/utils/timeZone';

export function EndTimePrompt({ notice }: { notice: EndUnconfirmedNotice }): ReactElement {
  const { shift, stoppedAtMs } = notice;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const services = useServices();
  const { askForEndTime, askToDiscard, runEnd, refusalMessage, modal } = useEndShift(
    shift,
    () => dismissNotice(services, notice),
    stoppedAtMs,
  );
  const plannedShift = useRecordQuery(({ shiftsByMonth }) =>
    findPlannedShift(shiftsByMonth, completeShift(shift, stoppedAtMs)),
  );

  return (
    <>
      <Notice
        tone="caution"
        title={t('activity.endUnconfirmed.title')}
        message={
          refusalMessage ??
          t('activity.endUnconfirmed.message', {
            start: formatDateTime(getLocalStart(shift), 'monthDay'),
            stop: formatDateTime(getZonedTime(stoppedAtMs, shift.timeZone), 'monthDay'),
          })
        }
        actions={[
          ...(plannedShift
            ? [
                {
                  label: t('today.join.confirm'),
                  onPress: () => runEnd({ joinsPlannedShift: true }),
                },
              ]
            : []),
          { label: t('today.endedAt'), onPress: askForEndTime },
          { label: t('today.discard.button'), onPress: askToDiscard },
        ]}
      />
      {modal}
    </>
  );
}
