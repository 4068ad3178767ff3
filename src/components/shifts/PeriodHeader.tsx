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
import { joinParts } from '@/utils/text';

import { CarriedWagesRow } from './CarriedWagesRow';

interface PeriodHeaderProps {
  group: PeriodGroup;
  today: CalendarDate;
  showsJob: boolean;
  /** A search lists only part of the period, so the header counts matches and has no totals. */
  isSearchResult: boolean;
}

export function PeriodHeader({
  group: { job, period, entries },
  today,
  showsJob,
  isSearchResult,
}: PeriodHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateRange, formatDuration, formatMoney } = useFormatter();
  const earnings = useFocusedRecordQuery((records) => getEarnings([job], records, period));
  if (!earnings) return null;
  const dates = formatDateRange(period, today);
  const formatAmount = (cents: number): string => formatMoney(cents, job.currency);
  const total = formatAmount(calculateTotalCents(earnings));
  const split = joinParts([
    earnings.netTipsCents !== 0 &&
      t('shifts.periodSplit', {
        wages: formatAmount(earnings.wagesCents),
        tips: formatAmount(earnings.netTipsCents),
      }),
    earnings.reimbursementCents > 0 &&
      t('shifts.reimbursement', { amount: formatAmount(earnings.reimbursementCents) }),
  ]);

  return (
    <View accessible role="heading" style={styles.header}>
      <Row wrap justify="space-between" rowGap={2}>
        <AppText variant="label" color="textMuted">
          {showsJob ? `${dates} · ${job.name}` : dates}
        </AppText>
        <AppText variant="detailStrong">
          {isSearchResult
            ? t('common.shiftCount', { count: entries.length })
            : joinParts([
                earnings.workedMinutes > 0 && formatDuration(earnings.workedMinutes),
                total,
              ])}
        </AppText>
      </Row>
      {!isSearchResult && split !== '' && (
        <AppText variant="detail" color="textMuted">
          {split}
        </AppText>
      )}
      {!isSearchResult && earnings.carriedWagesCents !== 0 && (
        <CarriedWagesRow cents={earnings.carriedWagesCents} currency={job.currency} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingTop: SPACING.small },
});
