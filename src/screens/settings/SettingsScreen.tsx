import type { ReactElement } from 'react';

import { GradientHeader } from '@/components/layout/GradientHeader';

export function SettingsScreen(): ReactElement {
  return <GradientHeader title="Shiftjar" />;
}
