import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { useSavedJob } from '@/features/jobForm/application/useJobForm';
import { listChangedSettings } from '@/features/jobForm/domain/settingChanges';
import type { Job } from '@/features/jobs/domain/job.types';
import { getPayday } from '@/features/jobs/domain/payday';
import { getNextPayPeriod, getPayPeriod, type PaySchedule } from '@/features/jobs/domain/payPeriod';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

interface PeriodPreviewProps {
  schedule: PaySchedule & Pick<Job, 'paydayOffsetDays'>;
}

/** Lists the current pay period and the next two, each with its payday. */
export function PeriodPreview({ schedule: formSchedule }: PeriodPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatDateRange } = useFormatter();
  const today = useToday();
  const savedJob = useSavedJob();
  const isUnchanged =
    savedJob && listChangedSettings(savedJob, { ...savedJob, ...formSchedule }).length === 0;
  // Only the saved job has the date from which its schedule applies.
  const schedule = isUnchanged ? savedJob : formSchedule;
  const currentPeriod = getPayPeriod(schedule, today);
  const nextPeriod = getNextPayPeriod(schedule, currentPeriod);
  const periods = [currentPeriod, nextPeriod, getNextPayPeriod(schedule, nextPeriod)];
  return (
    <View style={[styles.preview, { backgroundColor: colors.accentTint }]}>
      <AppText role="heading" variant="label" color="accentText">
        {t('jobs.payPeriod.preview')}
      </AppText>
      {periods.map((period) => (
        <Row key={period.start} accessible wrap justify="space-between" rowGap={0}>
          <AppText variant="bodyStrong">{formatDateRange(period, today)}</AppText>
          <AppText variant="detail">
            {t('jobs.payPeriod.paidOn', {
              date: formatDate(getPayday(schedule, period), 'weekdayMonthDay'),
            })}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: RADII.tile, padding: SPACING.card, gap: SPACING.gap },
});
