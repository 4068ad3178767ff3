import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { useFontScale } from '@/theme/fontScale';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';

const ICON_SIZE = 16;
const MIN_TITLE_WIDTH = 100;

interface SubtotalRowProps {
  title: string;
  amount: string;
  onPress?: () => void;
}

/** Heads a group of `AmountRow`s with their total, aligned with their amounts. */
export function SubtotalRow({ title, amount, onPress }: SubtotalRowProps): ReactElement {
  const label = `${title}, ${amount}`;
  const minWidth = MIN_TITLE_WIDTH * useFontScale();
  const content = (
    <>
      <Row wrap rowGap={0} style={styles.text}>
        <AppText variant="label" color="textMuted" style={[styles.text, { minWidth }]}>
          {title}
        </AppText>
        <AppText variant="rowAmount" style={styles.amount}>
          {amount}
        </AppText>
      </Row>
      <View style={styles.icon}>
        {onPress && <Icon name="information-circle-outline" size={ICON_SIZE} color="textMuted" />}
      </View>
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -SPACING.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
  },
  text: { flex: 1 },
  amount: { marginLeft: 'auto' },
  icon: { width: ICON_SIZE },
});
