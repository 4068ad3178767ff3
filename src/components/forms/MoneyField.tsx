import { type ReactElement, useState } from 'react';

import { useFormatter } from '@/i18n/LocaleProvider';
import { parseMoneyInput } from '@/utils/money';

import { TextField, type TextFieldProps } from './TextField';

export interface MoneyFieldProps extends TextFieldProps {
  currency: string;
}

/**
 * `value` holds the amount as typed. Outside of typing, the field shows a valid amount with two
 * decimals, which confirms how it was parsed.
 */
export function MoneyField({
  currency,
  value = '',
  onChangeText,
  onBlur,
  ...fieldProps
}: MoneyFieldProps): ReactElement {
  const { formatMoneyInput, getCurrencySymbol } = useFormatter();
  const [isTyping, setIsTyping] = useState(false);
  const { symbol, isPrefix } = getCurrencySymbol(currency);
  const amount = parseMoneyInput(value);

  function handleChangeText(text: string): void {
    setIsTyping(true);
    onChangeText?.(text);
  }

  function handleBlur(): void {
    setIsTyping(false);
    onBlur?.();
  }

  return (
    <TextField
      keyboardType="decimal-pad"
      selectTextOnFocus
      placeholder="0"
      prefix={isPrefix ? symbol : undefined}
      suffix={isPrefix ? undefined : symbol}
      value={amount.ok && !isTyping ? formatMoneyInput(amount.cents) : value}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      {...fieldProps}
    />
  );
}
