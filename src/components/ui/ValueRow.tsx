import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';

const TEXT_VARIANTS = {
  small: { label: 'detail', value: 'rowAmount' },
  medium: { label: 'body', value: 'value' },
  large: { label: 'body', value: 'amount' },
} as const;

interface ValueRowProps {
  label: string;
  value: string;
  size?: keyof typeof TEXT_VARIANTS;
}

/** One line with a muted label and its value. A table of figures uses `AmountRow`. */
export function ValueRow({ label, value, size = 'small' }: ValueRowProps): ReactElement {
  return (
    <Row accessible aria-label={`${label}, ${value}`} justify="space-between" wrap>
      <AppText variant={TEXT_VARIANTS[size].label} color="textMuted">
        {label}
      </AppText>
      <AppText variant={TEXT_VARIANTS[size].value} style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { marginLeft: 'auto' } });
