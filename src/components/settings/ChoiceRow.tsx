import { type ReactElement, useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import type { ChoiceProps } from '@/components/ui/choice.types';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/RadioRow';

/** A row that shows the selected option, and opens a sheet with all of them. */
export function ChoiceRow<Value>({
  icon,
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { icon: IconName }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(newValue: Value): void {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <ListRow
        variant="plain"
        icon={icon}
        title={label}
        detail={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          {options.map((option) => (
            <RadioRow
              key={option.label}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
