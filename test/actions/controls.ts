import { PICKER_LABEL } from '@test/dateTimePicker.fake';
import { act, fireEvent, screen } from '@testing-library/react-native';

/** Long enough for navigation, list batches and deferred loading, and shorter than a toast. */
const FLUSH_DURATION_MS = 200;

/** Runs `action`, then lets the promises, short timers and renders that it started finish. */
export async function flushUpdates(action = () => {}) {
  await act(async () => {
    await Promise.all([action(), jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS)]);
  });
}

/** Presses the control whose accessibility label matches `label`. */
export async function pressControl(label) {
  const control = await screen.findByLabelText(label);
  await flushUpdates(() => void fireEvent.press(control));
}

/** Presses the control twice before the app can render the result of the first press. */
export async function pressControlTwice(label) {
  const control = await screen.findByLabelText(label);
  await flushUpdates(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await flushUpdates(() => void fireEvent.changeText(input, text));
}

/** Opens a date or time picker and picks `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateOrTime(label, text) {
  await pressControl(label);
  await enterText(PICKER_LABEL, text);
}
