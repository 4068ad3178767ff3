import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardShiftModal } from '@/components/today/DiscardShiftModal';
import { EndTimeModal } from '@/components/today/EndTimeModal';
import { useEndShift } from '@/components/today/useEndShift';
import { Notice } from '@/components/ui/Notice';
import { confirmShiftEnd, dismissNotice } from '@/features/clock/application/noticeActions';
import type { EndUnconfirmedNotice } from '@/features/clock/domain/activityLog.types';
import { getLocalStart } from '@/features/clock/domain/runningShift';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { getZonedTime } from '@/utils/timeZone';

export function EndTimePrompt({ notice }: { notice: EndUnconfirmedNotice }): ReactElement {
  const { shift, stoppedAtMs } = notice;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const services = useServices();
  const { runEnd, errorMessage } = useEndShift(shift.id);
  const [openModal, setOpenModal] = useState<'endTime' | 'discard'>();

  return (
    <>
      <Notice
        tone="caution"
        title={t('activity.endUnconfirmed.title')}
        message={t('activity.endUnconfirmed.message', {
          start: formatDateTime(getLocalStart(shift), 'monthDay'),
          stop: formatDateTime(getZonedTime(stoppedAtMs, shift.timeZone), 'monthDay'),
        })}
        actions={[
          { label: t('today.endedAt'), onPress: () => setOpenModal('endTime') },
          { label: t('today.discard.button'), onPress: () => setOpenModal('discard') },
        ]}
      />
      {openModal === 'endTime' && (
        <EndTimeModal
          shift={shift}
          stoppedAtMs={stoppedAtMs}
          error={errorMessage}
          onConfirm={(endMs) => runEnd(() => confirmShiftEnd(services, notice, endMs))}
          onClose={() => setOpenModal(undefined)}
        />
      )}
      {openModal === 'discard' && (
        <DiscardShiftModal
          onDiscard={() => dismissNotice(services, notice)}
          onClose={() => setOpenModal(undefined)}
        />
      )}
    </>
  );
}
