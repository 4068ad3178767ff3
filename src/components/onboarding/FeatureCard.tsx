import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SPACING } from '@/theme/metrics';

const FEATURES = [
  { name: 'clock', icon: 'time-outline' },
  { name: 'tips', icon: 'cash-outline' },
  { name: 'pay', icon: 'wallet-outline' },
] as const;

export function FeatureCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <GradientCard>
      {FEATURES.map(({ name, icon }) => (
        <Row key={name} gap={SPACING.gap}>
          <Icon name={icon} size={22} color="onAccent" />
          <AppText variant="bodyStrong" color="onAccent">
            {t(`onboarding.features.${name}`)}
          </AppText>
        </Row>
      ))}
    </GradientCard>
  );
}
