import { parseMinuteOfDay } from '@test/builders/times';
import { TextInput } from 'react-native';

export const PICKER_LABEL = 'Date and time picker';

/** Confirms as soon as it receives `YYYY-MM-DD` or `HH:mm` as text. */
export function FakeDateTimePicker({ mode, value, onConfirm }) {
  function confirmText(text) {
    onConfirm(
      mode === 'date'
        ? { ...value, date: text }
        : { ...value, minuteOfDay: parseMinuteOfDay(text) },
    );
  }
  return <TextInput aria-label={PICKER_LABEL} onChangeText={confirmText} />;
}
