import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MissingShiftsNotice } from '@/components/storage/MissingShiftsNotice';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRecords } from '@/core/storage/useRecords';
import { useToday } from '@/core/useClockValue';
import type { Job } from '@/features/jobs/domain/job.types';
import { getStubHistory } from '@/features/stubs/application/stubQueries';
import { useFormatter } from '@/i18n/LocaleProvider';
import { SPACING } from '@/theme/metrics';
import type { CalendarDate } from '@/utils/calendarDate';

import { ComparedPeriodRow } from './ComparedPeriodRow';
import { StubResult } from './StubResult';
import { UnpaidTotalCard } from './UnpaidTotalCard';

/** The whole history must be loaded. */
export function StubHistoryList({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const stubs = useRecords((records) => records.stubs);
  const shiftsByMonth = useRecords((records) => records.shiftsByMonth);
  const damagedMonths = useRecords((records) => records.damagedMonths);
  const history = useMemo(
    () => getStubHistory(job, shiftsByMonth, stubs),
    [job, shiftsByMonth, stubs],
  );
  const [selectedStubId, setSelectedStubId] = useState<string>();
  const selectedPeriod = history.periods.find(({ stub }) => stub.id === selectedStubId);

  function showPayPeriod(date: CalendarDate): void {
    setSelectedStubId(undefined);
    navigation.navigate('Tabs', { screen: 'Pay', params: { jobId: job.id, date } }, { pop: true });
  }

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
        <BottomSheet
          title={formatDateRange(selectedPeriod.range, today)}
          onClose={() => setSelectedStubId(undefined)}
          footer={
            <Button
              label={t('stubs.history.showPeriod')}
              onPress={() => showPayPeriod(selectedPeriod.range.start)}
            />
          }
        >
          <StubResult job={job} stub={selectedPeriod.stub} shiftsByMonth={shiftsByMonth} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.card, gap: SPACING.gap },
  header: { gap: SPACING.gap },
});
