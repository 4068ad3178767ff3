import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { useModalState } from '@/components/ui/useModalState';
import type { Job } from '@/features/jobs/domain/job.types';
import { listRoles } from '@/features/jobs/domain/roles';
import type { RunningShift } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { MIN_TARGET_SIZE, RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { getZonedTime } from '@/utils/timeZone';

import { ClockCorrectionModal } from './ClockCorrectionModal';
import { RoleSwitchChip } from './RoleSwitchChip';
import { RunningTotals } from './RunningTotals';
import { ShiftTimer } from './ShiftTimer';

interface RunningShiftSummaryProps {
  shift: RunningShift;
  job: Job;
}

export function RunningShiftSummary({ shift, job }: RunningShiftSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime, formatDateTime } = useFormatter();
  const correctionModal = useModalState();
  const today = useToday();

  const isOnBreak = shift.breakStartMs !== undefined;
  const since = getZonedTime(shift.breakStartMs ?? shift.startMs, shift.timeZone);
  const time =
    since.date === today ? formatTime(since.minuteOfDay) : formatDateTime(since, 'monthDay');
  const status = t(isOnBreak ? 'today.onBreakSince' : 'today.onClockSince', { time });

  return (
    <>
      <Row wrap justify="center" rowGap={0} style={styles.header}>
        <Touchable
          label={`${t('today.startTime.title')}, ${status}`}
          onPress={correctionModal.open}
          style={styles.statusButton}
        >
          <Row gap={6} style={[styles.status, { backgroundColor: colors.accentTint }]}>
            <Icon
              name={isOnBreak ? 'cafe' : 'ellipse'}
              size={isOnBreak ? 14 : 9}
              color="accentText"
            />
            <AppText variant="detailStrong" color="accentText">
              {status}
            </AppText>
            <Icon name="pencil" size={14} color="accentText" />
          </Row>
        </Touchable>
        {listRoles(job).length > 1 && <RoleSwitchChip shift={shift} job={job} />}
      </Row>
      <ShiftTimer startMs={shift.startMs} />
      <RunningTotals shift={shift} currency={job.currency} />
      {correctionModal.isOpen && (
        <ClockCorrectionModal shift={shift} onClose={correctionModal.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statusButton: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
  },
  header: { marginVertical: -6 },
  status: {
    borderRadius: RADII.card,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
});
