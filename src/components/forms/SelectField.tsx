import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';

import { FieldFrame, type FieldProps } from './FieldFrame';

interface SelectFieldProps extends FieldProps {
  valueText: string;
  /** Null leaves the whole width to the value. */
  icon?: IconName | null;
  onPress: () => void;
}

/** A field that shows a value and opens a picker. */
export function SelectField({
  label,
  accessibilityLabel = label,
  error,
  hint,
  valueText,
  icon = 'chevron-down',
  onPress,
}: SelectFieldProps): ReactElement {
  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      label={`${accessibilityLabel}, ${valueText}`}
      accessibilityHint={error ?? hint}
      onPress={handlePress}
    >
      <FieldFrame label={label} error={error} hint={hint}>
        <Row gap={4} justify="space-between">
          <AppText variant="value">{valueText}</AppText>
          {icon && <Icon name={icon} size={16} color="textMuted" />}
        </Row>
      </FieldFrame>
    </Touchable>
  );
}
