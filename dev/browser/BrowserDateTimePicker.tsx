import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import type { DateTimePickerProps } from '@/services/services.types';
import { useTheme } from '@/theme/ThemeProvider';
import { formatIsoTime, type LocalTime, MS_PER_MINUTE } from '@/utils/localTime';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [pickedValue, setPickedValue] = useState<LocalTime | undefined>(value);

  function readInput(input: HTMLInputElement): LocalTime | undefined {
    if (!input.validity.valid) return undefined;
    return mode === 'date'
      ? { ...value, date: input.value }
      : { ...value, minuteOfDay: input.valueAsNumber / MS_PER_MINUTE };
  }

  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t('common.done')}
          disabled={!pickedValue}
          onPress={() => pickedValue && onConfirm(pickedValue)}
        />
      }
    >
      <input
        required
        id="date-time-picker"
        aria-label={title}
        type={mode}
        min={minimumDate}
        max={maximumDate}
        defaultValue={mode === 'date' ? value.date : formatIsoTime(value.minuteOfDay)}
        onChange={(event) => setPickedValue(readInput(event.target))}
        style={{ colorScheme: scheme, fontSize: 22, padding: 12 }}
      />
    </BottomSheet>
  );
}
