import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/theme/colors';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';

interface AmountRowProps {
  title: string;
  detail?: string;
  amount: string;
  amountDetail?: string;
  amountColor?: ColorName;
  isTotal?: boolean;
  onPress?: () => void;
}

/** A row of a table of figures. The amount moves below the title when both do not fit. */
export function AmountRow({
  title,
  detail,
  amount,
  amountDetail,
  amountColor,
  isTotal = false,
  onPress,
}: AmountRowProps): ReactElement {
  const label = [title, detail, amountDetail, amount].filter(Boolean).join(', ');
  const content = (
    <View style={styles.content}>
      <Row wrap justify="space-between" style={styles.line}>
        <AppText variant={isTotal ? 'bodyStrong' : 'rowTitle'}>{title}</AppText>
        <AppText variant="figure" color={amountColor} style={styles.trailing}>
          {amount}
        </AppText>
      </Row>
      {detail ? (
        <Row wrap justify="space-between" style={styles.line}>
          <AppText variant="detail" color="textMuted">
            {detail}
          </AppText>
          {amountDetail ? (
            <AppText variant="detail" color="textMuted" style={styles.trailing}>
              {amountDetail}
            </AppText>
          ) : null}
        </Row>
      ) : null}
    </View>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
  },
  content: { flex: 1 },
  line: { rowGap: 0 },
  trailing: { marginLeft: 'auto' },
});
