import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTile } from '@/components/shifts/DateTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Job } from '@/features/jobs/domain/job.types';
import { getPayItemEarnings } from '@/features/pay/application/payQueries';
import { calculateTotalCents } from '@/features/pay/domain/earnings';
import type { PayItem } from '@/features/payItems/domain/payItem.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import { joinParts } from '@/utils/text';

interface PayItemRowProps {
  item: PayItem;
  job: Job;
  showsJob: boolean;
  excerpt?: string;
}

/** A payout that shifts share has its amount in their rows, so the amounts of a period add up. */
export const PayItemRow = memo(function PayItemRow({
  item,
  job,
  showsJob,
  excerpt,
}: PayItemRowProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDateRange, formatDuration, formatMoney } = useFormatter();
  const earnings = useFocusedRecordQuery((records) => getPayItemEarnings(job, records, item));
  if (!earnings) return null;

  const totalCents = calculateTotalCents(earnings);
  const isShared = item.kind === 'tipPayout' && totalCents === 0;
  const isGift = item.kind === 'bonus' && item.isDiscretionary;
  const title = t(isGift ? 'payItems.gift' : `payItems.kinds.${item.kind}`);
  const amount = isShared ? undefined : formatMoney(totalCents, job.currency);
  const detail = joinParts([
    showsJob && job.name,
    item.kind === 'paidLeave' && item.minutes !== undefined && formatDuration(item.minutes),
    item.kind === 'tipPayout' && formatDateRange({ start: item.start, end: item.date }, item.date),
    isShared && t('payItems.shared', { amount: formatMoney(item.amountCents, job.currency) }),
    excerpt,
  ]);

  return (
    <ListRow
      leading={<DateTile date={item.date} jobId={job.id} />}
      title={title}
      detail={detail}
      amount={amount}
      accessibilityLabel={joinParts(
        [formatDate(item.date, 'weekdayMonthDay'), title, detail, amount],
        ', ',
      )}
      onPress={() => navigation.navigate('PayItemEditor', { payItemId: item.id })}
    />
  );
});
