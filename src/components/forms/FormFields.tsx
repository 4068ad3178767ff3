import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MoneyField, type MoneyFieldProps } from './MoneyField';
import { TextField, type TextFieldProps } from './TextField';

interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

type BoundProps = Pick<TextFieldProps, 'ref' | 'value' | 'onChangeText' | 'onBlur' | 'error'>;

function useBoundProps<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): BoundProps {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  // Form schemas use translation keys as their messages; see toErrorMessage.
  const errorKey = fieldState.error?.message as ParseKeys | undefined;
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: errorKey && t(errorKey),
  };
}

/** A `TextField` bound to react-hook-form, so that a keystroke renders only this field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FieldBinding<Values, Output> & TextFieldProps): ReactElement {
  return <TextField {...useBoundProps({ control, name })} {...fieldProps} />;
}

export function FormMoneyField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FieldBinding<Values, Output> & MoneyFieldProps): ReactElement {
  return <MoneyField {...useBoundProps({ control, name })} {...fieldProps} />;
}
