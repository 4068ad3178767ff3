import type { ReactElement } from 'react';

import { GradientHeader } from '@/components/layout/GradientHeader';

export function JobsScreen(): ReactElement {
  return <GradientHeader title="Shiftjar" />;
}
