import type { ReactElement } from 'react';

import { GradientHeader } from '@/components/layout/GradientHeader';

export function GoalsScreen(): ReactElement {
  return <GradientHeader title="Shiftjar" />;
}
