import type { ReactElement } from 'react';

import { GradientHeader } from '@/components/layout/GradientHeader';

export function BackupScreen(): ReactElement {
  return <GradientHeader title="Shiftjar" />;
}
