import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Role, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useIsLargeText, useIsNarrow } from '@/theme/fontScale';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import type { Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { LockBadge } from './LockBadge';
import { Row } from './Row';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, and stays with large text. */
  leading?: ReactNode;
  /** Replaces the chevron. With large text it follows `title`. */
  amount?: string;
  amountDetail?: string;
  amountDetailColor?: ColorName;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** `plain` has no border, for rows grouped in a card. */
  variant?: 'bordered' | 'plain';
  isLocked?: boolean;
  onPress?: () => void;
  /** Defaults to the title and the detail. */
  accessibilityLabel?: string;
  role?: Role;
  isChecked?: boolean;
  isExpanded?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  amount,
  amountDetail,
  amountDetailColor = 'textMuted',
  trailing,
  variant = 'bordered',
  isLocked,
  onPress,
  accessibilityLabel,
  role,
  isChecked,
  isExpanded,
}: ListRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const isStacked = isLargeText || (isNarrow && amountDetail !== undefined);
  const style = [
    styles.row,
    variant === 'bordered' && [
      styles.bordered,
      { backgroundColor: colors.surface, borderColor: colors.border },
    ],
  ];
  const amountText = amount !== undefined && <AppText variant="rowAmount">{amount}</AppText>;
  const amountDetailText = amountDetail ? (
    <AppText variant="detail" color={amountDetailColor}>
      {amountDetail}
    </AppText>
  ) : null;
  const titleText = <AppText variant="rowTitle">{title}</AppText>;
  const hasChevron = onPress !== undefined && amount === undefined;
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <IconBadge name={icon} tone={tone} />)}
      <View style={styles.text}>
        {isStacked ? (
          <Row wrap justify="space-between" rowGap={0}>
            {titleText}
            {amountText}
          </Row>
        ) : (
          titleText
        )}
        {isStacked && amountDetailText}
        {detail ? (
          <AppText variant="detail" color="textMuted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {!isStacked && amountText && (
        <View style={styles.trailingAmounts}>
          {amountText}
          {amountDetailText}
        </View>
      )}
      {isLocked && <LockBadge />}
      {trailing ?? (hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      label={accessibilityLabel ?? (detail ? `${title}, ${detail}` : title)}
      accessibilityHint={isLocked ? t('common.proFeature') : undefined}
      aria-valuetext={amountDetail}
      role={role}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: 10,
  },
  bordered: { borderWidth: 1, borderRadius: RADII.field, paddingHorizontal: SPACING.gap },
  text: { flex: 1 },
  trailingAmounts: { alignItems: 'flex-end' },
});
