import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RadioIcon } from '@/components/ui/RadioIcon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import type { Product } from '@/features/billing/domain/billing.types';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { joinParts } from '@/utils/text';

interface PlanCardProps {
  product: Product;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** The App Store requires the billed price to be more prominent than the trial. */
export function PlanCard({ product, isSelected, disabled, onPress }: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = t(`billing.plans.${product.plan}.name`);
  const price = t(`billing.plans.${product.plan}.price`, { price: product.displayPrice });
  const trial = product.trialDays
    ? t('billing.trialBadge', { days: product.trialDays })
    : undefined;
  const borderColor = isSelected ? colors.accent : colors.border;
  return (
    <Touchable
      role="radio"
      label={joinParts([name, price, trial], ', ')}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface, borderColor }]}
    >
      <RadioIcon isSelected={isSelected} />
      <Row wrap justify="space-between" style={styles.content}>
        <View style={styles.text}>
          <AppText variant="detail" color="textMuted">
            {name}
          </AppText>
          <AppText variant="heading">{price}</AppText>
        </View>
        {trial ? (
          <AppText variant="detail" color="textMuted">
            {trial}
          </AppText>
        ) : null}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: 14,
    paddingVertical: SPACING.gap,
    borderWidth: 2,
    borderRadius: RADII.tile,
  },
  content: { flex: 1 },
  text: { flexShrink: 1 },
});
