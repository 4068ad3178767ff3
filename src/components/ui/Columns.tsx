import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/theme/fontScale';
import { SPACING } from '@/theme/metrics';

const MIN_COLUMN_WIDTH = 116;

/** Lays children out in two equal columns, or in one when large text needs the width. */
export function Columns({ children }: PropsWithChildren): ReactElement {
  const minWidth = MIN_COLUMN_WIDTH * useFontScale();
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.column, { minWidth }]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  column: { flexGrow: 1, flexBasis: '40%' },
});
