import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { Chip } from './Chip';
import type { ChoiceProps } from './choice.types';
import { ChoiceSheet } from './ChoiceSheet';
import type { IconName } from './Icon';
import { useModalState } from './useModalState';

/** A chip that shows the selected option and opens a sheet with all of them. */
export function SelectChip<Value>({
  icon,
  ...choiceProps
}: ChoiceProps<Value> & { icon: IconName }): ReactElement {
  const { label, options, value } = choiceProps;
  const { isOpen, open, close } = useModalState();
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';

  // A native modal would stay above the next screen.
  useFocusEffect(useCallback(() => close, [close]));

  return (
    <>
      <Chip
        icon={icon}
        trailingIcon="chevron-down"
        numberOfLines={2}
        label={selectedLabel}
        accessibilityLabel={`${label}, ${selectedLabel}`}
        onPress={open}
      />
      {isOpen && <ChoiceSheet {...choiceProps} onClose={close} />}
    </>
  );
}
