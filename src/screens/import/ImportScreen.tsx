import type { ReactElement } from 'react';

import { GradientHeader } from '@/components/layout/GradientHeader';

export function ImportScreen(): ReactElement {
  return <GradientHeader title="Shiftjar" />;
}
