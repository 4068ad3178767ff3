import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { TipOutRule } from '@/features/jobs/domain/job.types';
import { suggestTipOut } from '@/features/shifts/application/parseShiftForm';
import { useShiftForm, useShiftFormValue } from '@/features/shifts/application/useShiftForm';
import { useFormatter } from '@/i18n/LocaleProvider';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { joinParts } from '@/utils/text';

/** Explains the suggested tip-out, or offers it again after the user typed another amount. */
export function TipOutSuggestion({ currency }: { currency: string }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney, formatPercent } = useFormatter();
  const { updateValues } = useShiftForm();
  const rules = useShiftFormValue(({ tipOutRules }) => tipOutRules);
  const isTyped = useShiftFormValue(({ isTipOutTyped }) => isTipOutTyped);
  const { items, totalCents } = useShiftFormValue(suggestTipOut);
  const [firstRule] = rules;
  const hasSeveralRules = rules.length > 1;

  function describeRule(rule: TipOutRule): string {
    if (rule.kind === 'fixed') {
      return t('editor.tipOut.fixed', { amount: formatMoney(rule.amountCents, currency) });
    }
    const percent = formatPercent(rule.percent);
    return rule.kind === 'pctSales' && rule.salesCategory
      ? t('editor.tipOut.pctCategory', { percent, category: rule.salesCategory })
      : t(`editor.tipOut.${rule.kind}`, { percent });
  }

  if (!firstRule) return null;
  if (isTyped) {
    return (
      <Row>
        <Chip
          icon="refresh"
          label={t('editor.tipOut.useSuggested', { amount: formatMoney(totalCents, currency) })}
          onPress={() => updateValues({ isTipOutTyped: false, tipOut: '' })}
        />
      </Row>
    );
  }
  return (
    <View
      style={[styles.box, !hasSeveralRules && styles.pill, { backgroundColor: colors.accentTint }]}
    >
      <Row gap={6}>
        <Icon name="checkmark" size={15} color="accentText" />
        <AppText variant="detailStrong" color="accentText">
          {t('editor.tipOut.suggested', {
            suggestion: hasSeveralRules
              ? formatMoney(totalCents, currency)
              : describeRule(firstRule),
          })}
        </AppText>
      </Row>
      {hasSeveralRules &&
        rules.map((rule, index) => (
          <Row key={rule.id} wrap justify="space-between">
            <AppText variant="detail">{joinParts([rule.name, describeRule(rule)])}</AppText>
            <AppText variant="detailStrong">
              {formatMoney(items[index]?.amountCents ?? 0, currency)}
            </AppText>
          </Row>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 4,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.small,
    borderRadius: RADII.tile,
  },
  pill: { alignSelf: 'flex-start', maxWidth: '100%' },
});
