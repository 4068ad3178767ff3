import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { useTabContentStyle } from '@/components/layout/useTabContentStyle';
import {
  isPayItem,
  type ListEntry,
  type PeriodGroup,
} from '@/features/shiftList/domain/periodGroups';
import { getSearchExcerpt } from '@/features/shiftList/domain/shiftSearch';
import { useToday } from '@/services/useClockValue';
import { useRecords } from '@/services/useRecords';
import { SPACING } from '@/theme/metrics';

import { EntryRow } from './EntryRow';
import { PeriodHeader } from './PeriodHeader';

/** An item with no `entry` is the header of its group. */
export interface PeriodListItem {
  key: string;
  group: PeriodGroup;
  entry?: ListEntry;
}

interface PeriodListProps extends Omit<FlatListProps<PeriodListItem>, 'data' | 'renderItem'> {
  groups: readonly PeriodGroup[];
  searchTerms?: readonly string[];
  ref?: Ref<FlatList<PeriodListItem>>;
}

function listGroupItems(group: PeriodGroup): PeriodListItem[] {
  return [
    { key: `${group.job.id}/${group.period.start}`, group },
    ...group.entries.map((entry) => ({ key: entry.id, group, entry })),
  ];
}

export function PeriodList({
  groups,
  searchTerms = [],
  ...listProps
}: PeriodListProps): ReactElement {
  const contentStyle = useTabContentStyle();
  const today = useToday();
  const showsJob = useRecords(({ jobs }) => jobs.length > 1);
  const isSearchResult = searchTerms.length > 0;

  function renderItem({ group, entry }: PeriodListItem): ReactElement {
    if (!entry) {
      return (
        <PeriodHeader
          group={group}
          today={today}
          showsJob={showsJob}
          isSearchResult={isSearchResult}
        />
      );
    }
    const excerpt =
      isSearchResult && !isPayItem(entry) ? getSearchExcerpt(entry, searchTerms) : undefined;
    return <EntryRow entry={entry} job={group.job} excerpt={excerpt} />;
  }

  return (
    <FlatList
      data={groups.flatMap(listGroupItems)}
      renderItem={({ item }) => renderItem(item)}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.small } });
