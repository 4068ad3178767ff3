import type { ReactElement } from 'react';

import { GradientHeader } from '@/components/layout/GradientHeader';

export function ShiftsScreen(): ReactElement {
  return <GradientHeader title="Shiftjar" />;
}
