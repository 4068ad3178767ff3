import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LoadingState } from '@/components/ui/LoadingState';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { useIsFeatureAllowed } from '@/features/billing/application/useFeatureAccess';
import type { Job } from '@/features/jobs/domain/job.types';
import { filterJobsByCurrency } from '@/features/jobs/domain/jobCurrencies';
import { calculateRealHourlyCents, calculateTotalCents } from '@/features/pay/domain/earnings';
import { getWeekSummary } from '@/features/stats/application/weekSummary';
import { getCurrencyKey } from '@/features/stats/domain/jobSelection';
import { getFirstWeekday } from '@/features/stats/domain/statsPeriods';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';
import { useFontScale, useIsNarrow } from '@/theme/fontScale';
import { SPACING } from '@/theme/metrics';
import { getWeekRange } from '@/utils/calendarDate';
import { joinParts } from '@/utils/text';

import { NextPaycheckRow } from './NextPaycheckRow';
import { sumDayCents, WeekBars } from './WeekBars';

/** With less room at the default text size, the bars move below the totals. */
const MIN_TOTALS_WIDTH = 125;

/** Shows this week for all jobs in the currency of `job`, and with Pro the next paycheck of `job`. */
export function WeekCard({ job }: { job: Job }): ReactElement {
  const { currency } = job;
  const { t, formatter, deviceLocale } = useLocale();
  const navigation = useNavigation();
  const today = useToday();
  const isPayAllowed = useIsFeatureAllowed('pay');
  const isNarrow = useIsNarrow();
  const fontScale = useFontScale();
  const allJobs = useRecords((records) => records.jobs);
  const jobs = useMemo(() => filterJobsByCurrency(allJobs, currency), [allJobs, currency]);
  const firstWeekday = getFirstWeekday(jobs, today, deviceLocale.firstWeekday);
  const summary = useFocusedRecordQuery(
    useCallback(
      (records) => getWeekSummary(jobs, records, getWeekRange(today, firstWeekday)),
      [jobs, today, firstWeekday],
    ),
  );
  if (!summary) return <LoadingState />;

  const { earnings, days } = summary;
  const formatAmount = (cents: number): string => formatter.formatMoney(cents, currency);
  const jobsText = jobs.length < allJobs.length ? currency : t('common.allJobs');
  const title = joinParts([t('stats.currentPeriods.week'), allJobs.length > 1 && jobsText]);
  const total = formatAmount(calculateTotalCents(earnings));
  const duration = formatter.formatDuration(earnings.workedMinutes);
  const hourlyCents = calculateRealHourlyCents(earnings);
  const hourlyRate = hourlyCents !== undefined && formatter.formatHourlyRate(hourlyCents, currency);
  const dayTexts = days
    .filter(({ jobTotals }) => jobTotals.length > 0)
    .map(
      (day) => `${formatter.formatDate(day.date, 'longWeekday')} ${formatAmount(sumDayCents(day))}`,
    );

  return (
    <Card style={styles.card}>
      <Touchable
        label={joinParts([title, total, duration, hourlyRate], ', ')}
        aria-valuetext={dayTexts.join(', ')}
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'Stats',
            params: { periodKind: 'week', selectionKey: getCurrencyKey(currency) },
          })
        }
        style={styles.week}
      >
        <Row wrap justify="space-between" style={styles.content}>
          <View style={[styles.totals, { flexBasis: MIN_TOTALS_WIDTH * fontScale }]}>
            <AppText variant="label" color="textMuted">
              {title}
            </AppText>
            <AppText
              variant={isNarrow ? 'heading' : 'amount'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {total}
            </AppText>
            <AppText variant="detail" color="textMuted">
              {hourlyRate ? `${duration} · ` : duration}
              <AppText variant="detailStrong" color="positive">
                {hourlyRate}
              </AppText>
            </AppText>
            {earnings.reimbursementCents > 0 && (
              <AppText variant="detail" color="textMuted">
                {t('shifts.reimbursement', { amount: formatAmount(earnings.reimbursementCents) })}
              </AppText>
            )}
          </View>
          <WeekBars days={days} />
        </Row>
        {!isNarrow && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Touchable>
      {isPayAllowed && <NextPaycheckRow job={job} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4, gap: 0 },
  week: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: SPACING.gap },
  content: { flex: 1 },
  totals: { flexGrow: 1, flexShrink: 1 },
});
