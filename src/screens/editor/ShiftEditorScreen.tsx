import type { ReactElement } from 'react';

import { GradientHeader } from '@/components/layout/GradientHeader';

export function ShiftEditorScreen(): ReactElement {
  return <GradientHeader title="Shiftjar" />;
}
