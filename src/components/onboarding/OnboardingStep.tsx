import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackLayout } from '@/components/layout/StackLayout';
import { AppText } from '@/components/ui/AppText';
import { FadeIn } from '@/components/ui/FadeIn';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';

const STEP_COUNT = 3;

interface OnboardingStepProps {
  /** From 1. */
  stepNumber: number;
  title: string;
  subtitle: string;
  footer: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  title,
  subtitle,
  footer,
  onBack,
  children,
}: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const header = (
    <Row gap={SPACING.gap} style={[styles.header, { marginTop: insets.top + SPACING.small }]}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          fill="inputFill"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={styles.progress}>
        <ProgressBar
          label={t('onboarding.step', { stepNumber, stepCount: STEP_COUNT })}
          fraction={stepNumber / STEP_COUNT}
        />
      </View>
    </Row>
  );
  return (
    <StackLayout header={header} footer={footer}>
      <FadeIn>
        <Logo size={56} />
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textMuted">{subtitle}</AppText>
        </View>
      </FadeIn>
      <FadeIn index={1}>{children}</FadeIn>
    </StackLayout>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.screen },
  progress: { flex: 1 },
  titles: { gap: 2, paddingBottom: 4 },
});
