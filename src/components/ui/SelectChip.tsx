import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip } from './Chip';
import type { ChoiceProps } from './choice.types';
import { ChoiceSheet } from './ChoiceSheet';
import type { IconName } from './Icon';

/** A chip that shows the selected option and opens a sheet with all of them. */
export function SelectChip<Value>({
  icon,
  ...choiceProps
}: ChoiceProps<Value> & { icon: IconName }): ReactElement {
  const { label, options, value } = choiceProps;
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';

  // A native modal would stay above the next screen.
  useFocusEffect(useCallback(() => () => setIsOpen(false), []));

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        icon={icon}
        trailingIcon="chevron-down"
        numberOfLines={2}
        label={selectedLabel}
        accessibilityLabel={`${label}, ${selectedLabel}`}
        onPress={openSheet}
      />
      {isOpen && <ChoiceSheet {...choiceProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
