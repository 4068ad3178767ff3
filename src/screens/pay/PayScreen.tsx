import type { ReactElement } from 'react';

import { GradientHeader } from '@/components/layout/GradientHeader';

export function PayScreen(): ReactElement {
  return <GradientHeader title="Shiftjar" />;
}
