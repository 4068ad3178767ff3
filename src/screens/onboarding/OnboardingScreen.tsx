import type { ReactElement } from 'react';

import { GradientHeader } from '@/components/layout/GradientHeader';

export function OnboardingScreen(): ReactElement {
  return <GradientHeader title="Shiftjar" />;
}
