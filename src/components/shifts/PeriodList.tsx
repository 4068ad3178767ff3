import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { useTabContentStyle } from '@/components/layout/useTabContentStyle';
import type { PeriodGroup } from '@/features/shiftList/domain/periodGroups';
import { getSearchExcerpt } from '@/features/shiftList/domain/shiftSearch';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { useToday } from '@/services/useClockValue';
import { useRecords } from '@/services/useRecords';
import { SPACING } from '@/theme/metrics';

import { PeriodHeader } from './PeriodHeader';
import { ShiftRow } from './ShiftRow';

/** An item with no `shift` is the header of its group. */
export interface PeriodListItem {
  key: string;
  group: PeriodGroup;
  shift?: Shift;
}

interface PeriodListProps extends Omit<FlatListProps<PeriodListItem>, 'data' | 'renderItem'> {
  groups: readonly PeriodGroup[];
  searchTerms?: readonly string[];
  ref?: Ref<FlatList<PeriodListItem>>;
}

function listGroupItems(group: PeriodGroup): PeriodListItem[] {
  return [
    { key: `${group.job.id}/${group.period.start}`, group },
    ...group.shifts.map((shift) => ({ key: shift.id, group, shift })),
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

  function renderItem({ group, shift }: PeriodListItem): ReactElement {
    if (!shift) {
      return (
        <PeriodHeader
          group={group}
          today={today}
          showsJob={showsJob}
          isSearchResult={isSearchResult}
        />
      );
    }
    const excerpt = isSearchResult ? getSearchExcerpt(shift, searchTerms) : undefined;
    return <ShiftRow shift={shift} job={group.job} showsJob={showsJob} excerpt={excerpt} />;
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
