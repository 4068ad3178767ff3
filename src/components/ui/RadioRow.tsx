import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { RadioIcon } from './RadioIcon';

interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'icon' | 'variant' | 'isLocked'
> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      isChecked={isSelected}
      trailing={<RadioIcon isSelected={isSelected} />}
    />
  );
}
