import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/metrics';

interface RowProps extends ViewProps {
  gap?: number;
  /** The gap between wrapped lines. Defaults to `gap`. */
  rowGap?: number;
  justify?: ViewStyle['justifyContent'];
  /** Moves children to the next line when they do not fit, as with large text. */
  wrap?: boolean;
}

export function Row({
  gap = SPACING.small,
  rowGap = gap,
  justify,
  wrap = false,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        wrap && styles.wrap,
        { columnGap: gap, rowGap, justifyContent: justify },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
});
