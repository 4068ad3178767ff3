import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useJobValue } from '@/features/jobForm/application/useJobForm';
import { getMinimum } from '@/features/jobs/domain/minimumWage';
import { describeRuleSet } from '@/features/regions/application/ruleSetText';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

export function RuleSetSummary({ ruleSetId }: { ruleSetId: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const locale = useLocale();
  const today = useToday();
  const options = useJobValue('options');
  const tipped = useJobValue('tipped');
  const ruleSet = getRuleSet(ruleSetId);
  const minimum = getMinimum(ruleSet, { tipped }, today);
  const { rule, source, notCounted } = describeRuleSet({ ruleSetId, options }, today, locale);
  return (
    <View aria-live="polite" style={[styles.summary, { backgroundColor: colors.accentTint }]}>
      <AppText variant="bodyStrong">{rule}</AppText>
      {minimum && ruleSet.currency ? (
        <AppText variant="detail">
          {t('jobs.region.minimum', {
            rate: locale.formatter.formatHourlyRate(minimum.minWageCents, ruleSet.currency),
          })}
        </AppText>
      ) : null}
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
