import type { ReactElement } from 'react';

import { useFormatter } from '@/i18n/LocaleProvider';

import { TextField, type TextFieldProps } from './TextField';

export interface MoneyFieldProps extends TextFieldProps {
  currency: string;
}

/** Holds the amount as typed. `moneyInput` and `parseMoneyInput` turn it into cents. */
export function MoneyField({ currency, ...fieldProps }: MoneyFieldProps): ReactElement {
  const { getCurrencySymbol } = useFormatter();
  const { symbol, isPrefix } = getCurrencySymbol(currency);
  return (
    <TextField
      keyboardType="decimal-pad"
      selectTextOnFocus
      placeholder="0"
      prefix={isPrefix ? symbol : undefined}
      suffix={isPrefix ? undefined : symbol}
      {...fieldProps}
    />
  );
}
