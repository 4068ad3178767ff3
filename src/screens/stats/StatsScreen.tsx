import type { ReactElement } from 'react';

import { GradientHeader } from '@/components/layout/GradientHeader';

export function StatsScreen(): ReactElement {
  return <GradientHeader title="Shiftjar" />;
}
