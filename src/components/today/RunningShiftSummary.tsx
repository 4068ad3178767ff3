import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import type { RunningShift } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { MIN_TARGET_SIZE, RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { getZonedTime } from '@/utils/timeZone';

import { BreakSummary } from './BreakSummary';
import { ShiftTimer } from './ShiftTimer';

interface RunningShiftSummaryProps {
  shift: RunningShift;
  onEdit: () => void;
}

export function RunningShiftSummary({ shift, onEdit }: RunningShiftSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime, formatDateTime } = useFormatter();
  const today = useToday();

  const isOnBreak = shift.breakStartMs !== undefined;
  const since = getZonedTime(shift.breakStartMs ?? shift.startMs, shift.timeZone);
  const time =
    since.date === today ? formatTime(since.minuteOfDay) : formatDateTime(since, 'monthDay');
  const status = t(isOnBreak ? 'today.onBreakSince' : 'today.onClockSince', { time });

  return (
    <>
      <Touchable
        label={`${t('today.startTime.title')}, ${status}`}
        onPress={onEdit}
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
      <ShiftTimer startMs={shift.startMs} />
      <BreakSummary shift={shift} />
    </>
  );
}

const styles = StyleSheet.create({
  statusButton: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    marginVertical: -6,
  },
  status: {
    borderRadius: RADII.card,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
});
