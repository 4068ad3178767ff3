import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { useNoticeSlot } from '@/components/ui/NoticeSlot';
import { useModalState } from '@/components/ui/useModalState';
import { discardRunningShift } from '@/features/clock/application/clockActions';
import { getClockStatus, getLocalStart } from '@/features/clock/domain/runningShift';
import { useJob } from '@/features/jobs/application/useJobs';
import { getTerms } from '@/features/jobs/domain/terms';
import type { RunningShift } from '@/features/shifts/domain/shift.types';
import { useServices } from '@/services/ServicesContext';
import { useClockValue } from '@/services/useClockValue';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { AddTipModal } from './AddTipModal';
import { BreakButton } from './BreakButton';
import { ClockButton } from './ClockButton';
import { RunningShiftSummary } from './RunningShiftSummary';
import { useEndShift } from './useEndShift';

export function RunningShiftCard({ shift }: { shift: RunningShift }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const services = useServices();
  const job = useJob(shift.jobId);
  const { runEnd, refusalMessage, askForEndTime, askToDiscard, modal } = useEndShift(shift, () =>
    discardRunningShift(services, shift),
  );
  const status = useClockValue((clock) => getClockStatus(shift, clock.getNowMs()));
  const tipModal = useModalState();
  const isOnBreak = shift.breakStartMs !== undefined;
  const isTipped = job && getTerms(job, getLocalStart(shift).date).tipped;
  const warning = refusalMessage ?? (status === 'current' ? undefined : t('today.stillWorking'));
  const isWarningVisible = useNoticeSlot('runningShift', warning !== undefined);

  return (
    <Card style={{ borderColor: colors.accent }}>
      {job && <RunningShiftSummary shift={shift} job={job} />}
      {warning && isWarningVisible && (
        <Notice
          tone="caution"
          message={warning}
          actions={[
            { label: t('today.endedAt'), onPress: askForEndTime },
            { label: t('today.discard.button'), onPress: askToDiscard },
          ]}
        />
      )}
      {status !== 'expired' && (
        <>
          <Columns>
            {isTipped && (
              <Button
                variant="secondary"
                icon="add-circle-outline"
                label={t('today.tip.add')}
                onPress={tipModal.open}
              />
            )}
            <BreakButton isOnBreak={isOnBreak} />
          </Columns>
          <ClockButton
            kind="end"
            label={t('today.endShift')}
            isMuted={isOnBreak}
            onPress={runEnd}
          />
        </>
      )}
      {!warning && (
        <Button
          variant="text"
          label={t('today.endedAt')}
          onPress={askForEndTime}
          style={styles.endedAt}
        />
      )}
      {modal}
      {tipModal.isOpen && <AddTipModal shift={shift} onClose={tipModal.close} />}
    </Card>
  );
}

const styles = StyleSheet.create({ endedAt: { marginVertical: -SPACING.small } });
