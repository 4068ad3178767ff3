import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { Job } from '@/features/jobs/domain/job.types';
import type { PayInsights, ShortUnpaidBreaks } from '@/features/pay/domain/payInsights';
import { useFormatter } from '@/i18n/LocaleProvider';

interface PayHintsProps {
  job: Job;
  insights: PayInsights;
  onPressShortBreaks: (shortBreaks: ShortUnpaidBreaks) => void;
}

/** Points out amounts that are not in the gross but may be owed. */
export function PayHints({ job, insights, onPressShortBreaks }: PayHintsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const { shortUnpaidBreaks, midnightWorkdayEffectCents } = insights;
  return (
    <>
      {shortUnpaidBreaks && (
        <ListRow
          icon="cafe-outline"
          title={t('pay.shortBreaks.title')}
          detail={t('pay.shortBreaks.hint', {
            count: shortUnpaidBreaks.breakCount,
            amount: formatMoney(shortUnpaidBreaks.valueCents, job.currency),
          })}
          onPress={() => onPressShortBreaks(shortUnpaidBreaks)}
        />
      )}
      {midnightWorkdayEffectCents !== 0 && (
        <ListRow
          icon="moon-outline"
          title={t('pay.midnight.title')}
          detail={t(midnightWorkdayEffectCents > 0 ? 'pay.midnight.more' : 'pay.midnight.less', {
            amount: formatMoney(Math.abs(midnightWorkdayEffectCents), job.currency),
          })}
          onPress={() => navigation.navigate('JobForm', { jobId: job.id, openSection: 'workweek' })}
        />
      )}
    </>
  );
}
