import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/ui/AmountRow';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { calculateRealHourlyCents, calculateTotalCents } from '@/features/pay/domain/earnings';
import type { RangeEarnings } from '@/features/stats/domain/stats.types';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { isDateInRange } from '@/utils/calendarDate';

import type { StatsCardProps } from './statsCard.types';
import { formatComparedRange, formatWorkedTime } from './statsText';

export function ComparisonCard({ stats, currency }: StatsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatter } = locale;
  const today = useToday();
  if (!stats.comparison) return null;
  const { kind, current, previous, previousTotal } = stats.comparison;

  function renderRow({ range, earnings }: RangeEarnings, title?: string): ReactElement {
    const hourlyCents = calculateRealHourlyCents(earnings);
    return (
      <AmountRow
        title={title ?? formatComparedRange(formatter, stats.period, range, today)}
        detail={formatWorkedTime(locale, earnings)}
        amount={formatter.formatMoney(calculateTotalCents(earnings), currency)}
        amountDetail={
          hourlyCents === undefined ? undefined : formatter.formatHourlyRate(hourlyCents, currency)
        }
      />
    );
  }

  return (
    <Card>
      <SectionLabel title={t(`stats.comparison.titles.${kind}`)} />
      {renderRow(current)}
      {renderRow(previous)}
      {isDateInRange(today, stats.period.range) && (
        <>
          <Divider />
          {renderRow(previousTotal, t(`stats.comparison.previousTotals.${kind}`))}
        </>
      )}
    </Card>
  );
}
