import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';

const ICON_SIZE = 16;

interface SubtotalRowProps {
  title: string;
  amount: string;
  onPress?: () => void;
}

/** Heads a group of `AmountRow`s with their total, aligned with their amounts. */
export function SubtotalRow({ title, amount, onPress }: SubtotalRowProps): ReactElement {
  const label = `${title}, ${amount}`;
  const content = (
    <>
      <AppText variant="label" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="rowAmount">{amount}</AppText>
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
  title: { flex: 1 },
  icon: { width: ICON_SIZE },
});
