import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { useJobValue, useSavedJob } from '@/features/jobForm/application/useJobForm';
import { serializeSetting } from '@/features/jobForm/domain/settings';
import { createTerms } from '@/features/jobs/domain/createJob';
import type { Job } from '@/features/jobs/domain/job.types';
import { getPayday } from '@/features/jobs/domain/payday';
import { getNextPayPeriod, getPayPeriod } from '@/features/jobs/domain/payPeriod';
import { getTerms } from '@/features/jobs/domain/terms';
import type { PaySchedule } from '@/features/jobs/domain/terms.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

interface PeriodPreviewProps {
  schedule: PaySchedule;
}

/** Lists the current pay period and the next two, each with its payday. */
export function PeriodPreview({ schedule }: PeriodPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatDateRange } = useFormatter();
  const today = useToday();
  const savedJob = useSavedJob();
  const savedTerms = savedJob && getTerms(savedJob, today);
  const terms = createTerms({ ruleSetId: useJobValue('region.ruleSetId'), paySchedule: schedule });
  const isUnchanged =
    savedTerms &&
    serializeSetting(savedTerms, 'paySchedule') === serializeSetting(terms, 'paySchedule');
  // Only the saved job has the date from which its schedule applies.
  const job: Pick<Job, 'terms'> = savedJob && isUnchanged ? savedJob : { terms: [terms] };
  const currentPeriod = getPayPeriod(job, today);
  const nextPeriod = getNextPayPeriod(job, currentPeriod);
  const periods = [currentPeriod, nextPeriod, getNextPayPeriod(job, nextPeriod)];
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
              date: formatDate(getPayday(job, period), 'weekdayMonthDay'),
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
