import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AmountRow } from '@/components/ui/AmountRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { describeAmounts } from '@/features/stubs/application/comparisonText';
import type { ComparedPeriod } from '@/features/stubs/application/stubQueries';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADII, SPACING } from '@/theme/metrics';
import { TONES } from '@/theme/tones';
import type { CalendarDate } from '@/utils/calendarDate';

import { OUTCOME_TONES } from './outcomeTones';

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
  const { t, formatter } = useLocale();
  const { outcome, parts, unpaidCents, overpaidCents } = comparison;
  const verdict =
    outcome === 'short' || outcome === 'over'
      ? formatter.formatSignedMoney(-unpaidCents || overpaidCents, currency)
      : t(`stubs.history.outcomes.${outcome}`);
  return (
    <Card style={styles.card}>
      <AmountRow
        title={formatter.formatDateRange(range, today)}
        detail={describeAmounts(parts, { t, formatter, currency })}
        amount={verdict}
        amountColor={TONES[OUTCOME_TONES[outcome]].foreground}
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
