import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import type { Job } from '@/features/jobs/domain/job.types';
import { getNextPaycheck } from '@/features/stubs/application/paycheckQueries';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';
import { joinParts } from '@/utils/text';

/** Draws nothing, not even its divider, while the paycheck is empty. */
export function NextPaycheckRow({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatWholeMoney } = useFormatter();
  const today = useToday();
  const showsJob = useRecords(({ jobs }) => jobs.length > 1);
  const paycheck = useFocusedRecordQuery(
    useCallback((records) => getNextPaycheck(job, records, today), [job, today]),
  );
  if (!paycheck || paycheck.isEmpty) return null;

  const { period, payday, beforeTaxCents, takeHomeCents, tips, stubOutcome } = paycheck;
  const title =
    payday === today
      ? t('today.paycheck.today')
      : t('today.payday', { date: formatDate(payday, 'monthDay') });
  const detail = joinParts([
    showsJob && job.name,
    payday === today && stubOutcome === undefined && t('today.paycheck.checkStub'),
    stubOutcome === 'short' && t('today.paycheck.short'),
  ]);
  const amount = t('today.paycheck.about', {
    amount: formatWholeMoney(takeHomeCents ?? beforeTaxCents, job.currency),
  });
  const grossBasis = tips.missingTerm ? 'beforeTips' : 'beforeTax';
  const basis = takeHomeCents === undefined ? grossBasis : 'takeHome';

  return (
    <>
      <Divider />
      <ListRow
        variant="plain"
        icon="wallet-outline"
        tone={stubOutcome === 'short' ? 'negative' : 'accent'}
        title={title}
        detail={detail}
        amount={amount}
        amountDetail={t(`today.paycheck.${basis}`)}
        accessibilityLabel={joinParts([title, detail, amount], ', ')}
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'Pay',
            params: { jobId: job.id, date: period.start },
          })
        }
      />
    </>
  );
}
