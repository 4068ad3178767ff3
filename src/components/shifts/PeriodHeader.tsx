import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { getEarnings } from '@/features/pay/application/payQueries';
import { calculateTotalCents } from '@/features/pay/domain/earnings';
import type { PeriodGroup } from '@/features/shiftList/domain/periodGroups';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import { SPACING } from '@/theme/metrics';
import type { CalendarDate } from '@/utils/calendarDate';

interface PeriodHeaderProps {
  group: PeriodGroup;
  today: CalendarDate;
  showsJob: boolean;
  /** A search lists only part of the period, so the header counts matches and has no totals. */
  isSearchResult: boolean;
}

export function PeriodHeader({
  group: { job, period, shifts },
  today,
  showsJob,
  isSearchResult,
}: PeriodHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateRange, formatDuration, formatMoney } = useFormatter();
  const earnings = useFocusedRecordQuery((records) => getEarnings([job], records, period));
  if (!earnings) return null;
  const dates = formatDateRange(period, today);
  const total = formatMoney(calculateTotalCents(earnings), job.currency);

  return (
    <View accessible role="heading" style={styles.header}>
      <Row wrap justify="space-between" rowGap={2}>
        <AppText variant="label" color="textMuted">
          {showsJob ? `${dates} · ${job.name}` : dates}
        </AppText>
        <AppText variant="detailStrong">
          {isSearchResult
            ? t('common.shiftCount', { count: shifts.length })
            : `${formatDuration(earnings.workedMinutes)} · ${total}`}
        </AppText>
      </Row>
      {!isSearchResult && earnings.netTipsCents !== 0 && (
        <AppText variant="detail" color="textMuted">
          {t('shifts.periodSplit', {
            wages: formatMoney(earnings.wagesCents, job.currency),
            tips: formatMoney(earnings.netTipsCents, job.currency),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingTop: SPACING.small },
});
