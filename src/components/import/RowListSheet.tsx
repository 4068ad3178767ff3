import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { SPACING } from '@/theme/metrics';

interface RowListSheetProps<Item> {
  title: string;
  header?: ReactElement;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  onClose: () => void;
}

export function RowListSheet<Item>({
  title,
  header,
  items,
  renderItem,
  onClose,
}: RowListSheetProps<Item>): ReactElement {
  return (
    <BottomSheet isFullHeight title={title} onClose={onClose}>
      <FlatList
        data={items}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.small } });
