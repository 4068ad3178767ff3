import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { MissingShiftsNotice } from '@/components/storage/MissingShiftsNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import type { Job } from '@/features/jobs/domain/job.types';
import { listLatestGroups } from '@/features/shiftList/application/shiftListQueries';
import { useHasShifts } from '@/features/shiftList/application/useHasShifts';
import { useFocusedRecords } from '@/services/useFocusedRecords';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import { sumBy } from '@/utils/collections';
import { parseSearchTerms } from '@/utils/searchText';

import { PeriodList, type PeriodListItem } from './PeriodList';

const PAGE_ENTRY_COUNT = 30;

interface ShiftHistoryListProps {
  jobs: readonly Job[];
  query: string;
}

function NoShiftsState({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useHasShifts()) {
    const action = {
      label: t('shifts.goToToday'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Today' }),
    };
    return <EmptyState icon="calendar-outline" title={t('shifts.empty')} action={action} />;
  }
  return query === '' ? (
    <EmptyState
      icon="briefcase-outline"
      title={t('shifts.emptyJob')}
      message={t('shifts.emptyJobHint')}
    />
  ) : (
    <EmptyState
      icon="search"
      title={t('shifts.search.noMatch', { query })}
      message={t('shifts.search.noMatchHint')}
    />
  );
}

/** Lists the latest pay periods, and adds earlier ones as the user scrolls. */
export const ShiftHistoryList = memo(function ShiftHistoryList({
  jobs,
  query,
}: ShiftHistoryListProps): ReactElement {
  const damagedMonths = useFocusedRecords((records) => records.damagedMonths);
  const [entryLimit, setEntryLimit] = useState(PAGE_ENTRY_COUNT);
  const listRef = useRef<FlatList<PeriodListItem>>(null);
  const searchTerms = parseSearchTerms(query);
  const groups = useFocusedRecordQuery((records) =>
    listLatestGroups(jobs, records, entryLimit, searchTerms),
  );
  const latestEntry = groups?.find(({ entries }) => entries.length > 0)?.entries[0];

  // A new latest entry is above the visible rows of a scrolled list.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latestEntry?.id]);

  if (!groups) return <LoadingState />;

  const listedEntryCount = sumBy(groups, (group) => group.entries.length);
  const isDamaged = damagedMonths.length > 0;
  return (
    <PeriodList
      ref={listRef}
      testID="shift-history"
      groups={groups}
      searchTerms={searchTerms}
      onEndReached={() => setEntryLimit(listedEntryCount + PAGE_ENTRY_COUNT)}
      onEndReachedThreshold={1}
      ListHeaderComponent={isDamaged ? <MissingShiftsNotice months={damagedMonths} /> : null}
      ListEmptyComponent={isDamaged ? null : <NoShiftsState query={query} />}
    />
  );
});
