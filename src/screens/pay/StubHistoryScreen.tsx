import type { ReactElement } from 'react';

import { GradientHeader } from '@/components/layout/GradientHeader';

export function StubHistoryScreen(): ReactElement {
  return <GradientHeader title="Shiftjar" />;
}
