import { Divider } from '@/components/ui/Divider';
import type { Job } from '@/features/jobs/domain/job.types';
import { ListRow } from '@/components/ui/ListRow';
import { type ReactElement, useCallback } from 'react';
import { getNextPaycheck } from '@/features/stubs/application/paycheckQueries';
import { joinParts } from '@/utils/text';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useNavigation } from '@react-navigation/native';
import { useRecords } from '@/services/useRecords';
import { useToday } from '@/services/useClockValue';
import { useTranslation } from 'react-i18next';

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
