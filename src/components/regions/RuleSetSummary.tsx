import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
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
  const [isExpanded, setIsExpanded] = useState(false);
  const minimum = describeLegalMinimum(terms, today, locale);
  const { rule, source, notCounted } = describeRuleSet(terms, today, locale);
  return (
    <View aria-live="polite" style={[styles.summary, { backgroundColor: colors.accentTint }]}>
      <AppText variant="bodyStrong">{rule}</AppText>
      {minimum ? <AppText variant="detail">{minimum}</AppText> : null}
      {isExpanded ? (
        <>
          {source ? <AppText variant="detail">{source}</AppText> : null}
          <AppText variant="detail" color="textMuted">
            {notCounted}
          </AppText>
        </>
      ) : (
        <Row style={styles.action}>
          <Button
            variant="text"
            label={locale.t('regions.picker.details')}
            onPress={() => setIsExpanded(true)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { borderRadius: RADII.tile, padding: SPACING.card, gap: 6, marginBottom: SPACING.gap },
  action: { marginVertical: -SPACING.small },
});
