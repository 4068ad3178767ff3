import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { describeLegalMinimum } from '@/features/regions/application/regionText';
import { describeRuleSet } from '@/features/regions/application/ruleSetText';
import type { MinimumTerms } from '@/features/regions/domain/region.types';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

export function RuleSetSummary({ terms }: { terms: MinimumTerms }): ReactElement {
  const { colors } = useTheme();
  const locale = useLocale();
  const today = useToday();
  const minimum = describeLegalMinimum(terms, today, locale);
  const { rule, source, notCounted } = describeRuleSet(terms, today, locale);
  return (
    <View aria-live="polite" style={[styles.summary, { backgroundColor: colors.accentTint }]}>
      <AppText variant="bodyStrong">{rule}</AppText>
      {minimum ? <AppText variant="detail">{minimum}</AppText> : null}
      {source ? <AppText variant="detail">{source}</AppText> : null}
      <AppText variant="detail" color="textMuted">
        {notCounted}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { borderRadius: RADII.tile, padding: SPACING.card, gap: 6, marginBottom: SPACING.gap },
});
