import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { Job } from '@/features/jobs/domain/job.types';
import { listJobStubs } from '@/features/stubs/domain/stubPeriods';
import { useRecords } from '@/services/useRecords';

/** Opens the compared stubs of `job`. It renders nothing when there are none. */
export function StubHistoryRow({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useRecords(({ stubs }) => listJobStubs(stubs, job.id).length);
  if (count === 0) return null;
  return (
    <ListRow
      icon="receipt-outline"
      title={t('stubs.history.title')}
      detail={`${job.name} · ${t('stubs.history.count', { count })}`}
      onPress={() => navigation.navigate('StubHistory', { jobId: job.id })}
    />
  );
}
