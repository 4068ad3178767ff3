import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountRow } from '@/components/ui/AmountRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { ComparedPeriod } from '@/features/stubs/application/stubQueries';
import { useFormatter } from '@/i18n/LocaleProvider';
import { RADII, SPACING } from '@/theme/metrics';
import type { CalendarDate } from '@/utils/calendarDate';

interface ComparedPeriodRowProps {
  period: ComparedPeriod;
  currency: string;
  today: CalendarDate;
  onPress: () => void;
}

export function ComparedPeriodRow({
  period: { range, comparison, isCounted },
  currency,
  today,
  onPress,
}: ComparedPeriodRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange, formatMoney, formatSignedMoney } = useFormatter();
  const { outcome, grossCents } = comparison;
  const isMatch = outcome === 'match' || outcome === 'rounding';
  const differenceColor = outcome === 'short' ? 'negative' : 'textPrimary';
  return (
    <Card style={styles.card}>
      <AmountRow
        title={formatDateRange(range, today)}
        detail={t('stubs.table.figures', {
          stub: formatMoney(grossCents.stub, currency),
          expected: formatMoney(grossCents.expected, currency),
        })}
        amount={
          isMatch ? t('stubs.history.matches') : formatSignedMoney(grossCents.difference, currency)
        }
        amountColor={isMatch ? 'positive' : differenceColor}
        onPress={onPress}
      />
      {!isCounted && (
        <AppText variant="detail" color="caution">
          {t('stubs.history.notCounted')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.field, paddingVertical: SPACING.small, gap: 0 },
});
