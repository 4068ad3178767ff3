import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/i18n/LocaleProvider';
import type { DateRange } from '@/utils/calendarDate';

interface RangeSummaryProps {
  range: DateRange;
  shiftCount: number;
}

export function RangeSummary({ range, shiftCount }: RangeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  return (
    <AppText variant="detail" color="textMuted">
      {formatDateRange(range)} · {t('common.shiftCount', { count: shiftCount })}
    </AppText>
  );
}
