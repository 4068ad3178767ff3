import type { ReactElement } from 'react';

import { GradientHeader } from '@/components/layout/GradientHeader';

export function PaywallScreen(): ReactElement {
  return <GradientHeader title="Shiftjar" />;
}
