import type { ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import type { ChoiceProps } from './choice.types';
import { RadioRow } from './RadioRow';

/** A sheet of radio rows that closes when one is selected. */
export function ChoiceSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactElement {
  function selectValue(newValue: Value): void {
    onClose();
    onChange(newValue);
  }

  return (
    <BottomSheet title={label} onClose={onClose}>
      {options.map((option) => (
        <RadioRow
          key={String(option.value)}
          title={option.label}
          detail={option.detail}
          isSelected={option.value === value}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </BottomSheet>
  );
}
