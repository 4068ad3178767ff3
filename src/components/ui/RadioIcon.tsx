import type { ReactElement } from 'react';

import { Icon } from './Icon';

export function RadioIcon({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <Icon
      name={isSelected ? 'radio-button-on' : 'radio-button-off'}
      size={22}
      color={isSelected ? 'accentText' : 'textMuted'}
    />
  );
}
