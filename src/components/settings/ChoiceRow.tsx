import type { ReactElement } from 'react';

import type { ChoiceProps } from '@/components/ui/choice.types';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useModalState } from '@/components/ui/useModalState';

/** A row that shows the selected option, and opens a sheet with all of them. */
export function ChoiceRow<Value>({
  icon,
  ...choiceProps
}: ChoiceProps<Value> & { icon: IconName }): ReactElement {
  const { label, options, value } = choiceProps;
  const modal = useModalState();
  return (
    <>
      <ListRow
        variant="plain"
        icon={icon}
        title={label}
        detail={options.find((option) => option.value === value)?.label}
        onPress={modal.open}
      />
      {modal.isOpen && <ChoiceSheet {...choiceProps} onClose={modal.close} />}
    </>
  );
}
