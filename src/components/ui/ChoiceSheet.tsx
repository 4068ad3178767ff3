import type { ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import type { ChoiceProps } from './choice.types';
import { RadioGroup } from './RadioGroup';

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
      <RadioGroup label={label} options={options} value={value} onChange={selectValue} />
    </BottomSheet>
  );
}
