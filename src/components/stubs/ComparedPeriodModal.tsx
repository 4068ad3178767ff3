import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import type { Job } from '@/features/jobs/domain/job.types';
import type { ComparedPeriod } from '@/features/stubs/application/stubQueries';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';

import { StubResult } from './StubResult';

interface ComparedPeriodModalProps {
  job: Job;
  period: ComparedPeriod;
  onClose: () => void;
}

export function ComparedPeriodModal({
  job,
  period: { range, stub },
  onClose,
}: ComparedPeriodModalProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useFormatter();
  const today = useToday();

  function showPayPeriod(): void {
    onClose();
    const params = { jobId: job.id, date: range.start, stubId: stub.id };
    navigation.navigate('Tabs', { screen: 'Pay', params }, { pop: true });
  }

  return (
    <BottomSheet
      title={formatDateRange(range, today)}
      onClose={onClose}
      footer={<Button label={t('stubs.history.showPeriod')} onPress={showPayPeriod} />}
    >
      <StubResult job={job} stub={stub} hasClaimPackButton={false} />
    </BottomSheet>
  );
}
