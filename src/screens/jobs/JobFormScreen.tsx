import type { ReactElement } from 'react';

import { GradientHeader } from '@/components/layout/GradientHeader';

export function JobFormScreen(): ReactElement {
  return <GradientHeader title="Shiftjar" />;
}
