import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useFontScale, useIsNarrow } from '@/theme/fontScale';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { joinParts } from '@/utils/text';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

const MIN_TEXT_WIDTH = 100;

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
  const minWidth = MIN_TEXT_WIDTH * useFontScale();
  const label = joinParts([title, detail, amountDetail, amount], ', ');
  const isNarrow = useIsNarrow();
  const detailText = detail ? (
    <AppText variant="detail" color="textMuted" style={styles.detail}>
      {detail}
    </AppText>
  ) : null;
  const content = (
    <Row wrap rowGap={0} style={styles.content}>
      <View style={[styles.text, { minWidth }]}>
        <AppText variant={isTotal ? 'bodyStrong' : 'rowTitle'}>{title}</AppText>
        {!isNarrow && detailText}
      </View>
      <View style={styles.amount}>
        <AppText variant="rowAmount" color={amountColor} align="right">
          {amount}
        </AppText>
        {amountDetail ? (
          <AppText variant="detail" color="textMuted" align="right">
            {amountDetail}
          </AppText>
        ) : null}
      </View>
      {isNarrow && detailText}
    </Row>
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
  text: { flexGrow: 1, flexBasis: '45%' },
  detail: { width: '100%' },
  amount: { marginLeft: 'auto', maxWidth: '100%' },
});
