import type { ReactElement } from 'react';

import { GradientHeader } from '@/components/layout/GradientHeader';

export function ReportsScreen(): ReactElement {
  return <GradientHeader title="Shiftjar" />;
}
