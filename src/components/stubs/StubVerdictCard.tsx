import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { describeAmounts } from '@/features/stubs/application/comparisonText';
import type { StubComparison } from '@/features/stubs/domain/comparison.types';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { TONES } from '@/theme/tones';
import { joinParts } from '@/utils/text';

import { OUTCOME_TONES } from './outcomeTones';

interface StubVerdictCardProps {
  comparison: StubComparison;
  currency: string;
}

export function StubVerdictCard({ comparison, currency }: StubVerdictCardProps): ReactElement {
  const { t, formatter } = useLocale();
  const { colors } = useTheme();
  const { outcome, parts, unpaidCents, overpaidCents, uncheckedReasons } = comparison;
  const { foreground, background } = TONES[OUTCOME_TONES[outcome]];
  const title = t(`stubs.outcomes.${outcome}`);
  const hasAmount = outcome === 'short' || outcome === 'over';
  const amount = hasAmount && formatter.formatMoney(unpaidCents || overpaidCents, currency);
  // Pay lists its open questions only after the question below this card is answered.
  const hasQuestionBelow =
    uncheckedReasons.includes('missingTipTerm') || uncheckedReasons.includes('stubQuestion');
  const visibleReasons = uncheckedReasons.filter(
    (reason) => reason !== 'openQuestion' || !hasQuestionBelow,
  );
  useAnnouncement(joinParts([title, amount], ' '));

  return (
    <View accessible style={[styles.card, { backgroundColor: colors[background] }]}>
      <AppText variant={hasAmount ? 'label' : 'title'} color={hasAmount ? 'textMuted' : foreground}>
        {title}
      </AppText>
      {hasAmount && (
        <AppText variant="hero" color={foreground} numberOfLines={1} adjustsFontSizeToFit>
          {amount}
        </AppText>
      )}
      <AppText variant="detail" color="textMuted">
        {t('stubs.beforeTax', { amounts: describeAmounts(parts, { t, formatter, currency }) })}
      </AppText>
      {visibleReasons.map((reason) => (
        <AppText key={reason} style={styles.reason}>
          {t(`stubs.unchecked.${reason}`)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.screen, gap: 2 },
  reason: { marginTop: SPACING.small },
});
