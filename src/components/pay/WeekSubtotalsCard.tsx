import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/ui/AmountRow';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { WeekSubtotal } from '@/features/pay/domain/pay.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { joinParts } from '@/utils/text';

interface WeekSubtotalsCardProps {
  weeks: readonly WeekSubtotal[];
  currency: string;
}

export function WeekSubtotalsCard({ weeks, currency }: WeekSubtotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange, formatDuration, formatMoney } = useFormatter();
  const today = useToday();

  function describeWeek({ workedMinutes, overtimeMinutes, shortfallCents }: WeekSubtotal): string {
    return joinParts([
      formatDuration(workedMinutes),
      overtimeMinutes > 0 && t('pay.weeks.overtime', { duration: formatDuration(overtimeMinutes) }),
      shortfallCents > 0 && t('pay.weeks.topUp', { amount: formatMoney(shortfallCents, currency) }),
    ]);
  }

  return (
    <Card>
      <SectionLabel title={t('pay.weeks.title')} />
      {weeks.map((week) => (
        <AmountRow
          key={week.range.start}
          title={formatDateRange(week.range, today)}
          detail={describeWeek(week)}
          amount={formatMoney(week.grossCents, currency)}
        />
      ))}
    </Card>
  );
}
