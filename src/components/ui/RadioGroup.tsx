import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import type { ChoiceProps } from './choice.types';
import { RadioRow } from './RadioRow';

export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
  gap = SPACING.gap,
}: ChoiceProps<Value> & { gap?: number }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={{ gap }}>
      {options.map((option) => (
        <RadioRow
          key={String(option.value)}
          title={option.label}
          detail={option.detail}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
