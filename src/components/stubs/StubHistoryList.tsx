import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MissingShiftsNotice } from '@/components/storage/MissingShiftsNotice';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import type { Records } from '@/database/database.types';
import type { Job } from '@/features/jobs/domain/job.types';
import { getStubHistory } from '@/features/stubs/application/stubQueries';
import { useToday } from '@/services/useClockValue';
import { useRecordQuery } from '@/services/useRecordQuery';
import { useRecords } from '@/services/useRecords';
import { SPACING } from '@/theme/metrics';

import { ComparedPeriodModal } from './ComparedPeriodModal';
import { ComparedPeriodRow } from './ComparedPeriodRow';
import { UnpaidTotalCard } from './UnpaidTotalCard';

export function StubHistoryList({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const damagedMonths = useRecords((records) => records.damagedMonths);
  const history = useRecordQuery(
    useCallback((records: Records) => getStubHistory(job, records), [job]),
  );
  const [selectedStubId, setSelectedStubId] = useState<string>();
  if (!history) return <LoadingState />;
  const selectedPeriod = history.periods.find(({ stub }) => stub.id === selectedStubId);

  if (history.periods.length === 0) {
    return (
      <EmptyState
        icon="receipt-outline"
        title={t('stubs.history.emptyTitle')}
        message={t('stubs.history.emptyMessage')}
      />
    );
  }
  return (
    <>
      <FlatList
        data={history.periods}
        keyExtractor={({ stub }) => stub.id}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.screen }]}
        ListHeaderComponent={
          <View style={styles.header}>
            <MissingShiftsNotice months={damagedMonths} />
            <UnpaidTotalCard job={job} history={history} />
          </View>
        }
        renderItem={({ item }) => (
          <ComparedPeriodRow
            period={item}
            currency={job.currency}
            today={today}
            onPress={() => setSelectedStubId(item.stub.id)}
          />
        )}
        ListFooterComponent={<Disclaimer />}
      />
      {selectedPeriod && (
        <ComparedPeriodModal
          job={job}
          period={selectedPeriod}
          onClose={() => setSelectedStubId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.card, gap: SPACING.gap },
  header: { gap: SPACING.gap },
});
