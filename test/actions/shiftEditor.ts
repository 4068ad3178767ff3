import { enterText, pickDateOrTime, pressControl } from '@test/actions/controls';
import { buildShift } from '@test/builders/shifts';
import { openScreen, renderApp } from '@test/renderApp';
import { readStoredShifts } from '@test/storedRecords';
import { screen } from '@testing-library/react-native';

const AMOUNT_LABELS = {
  cashTips: 'Cash tips',
  cardTips: 'Card tips',
  sales: 'Sales',
  tipOut: 'Tip-out',
};

async function pressIfPresent(label) {
  if (screen.queryByLabelText(label)) await pressControl(label);
}

/**
 * Fills the open editor. `date` is `YYYY-MM-DD`, `start` and `end` are `HH:mm`, and `hours` and the
 * amounts are text as typed. A field that is left out keeps its value.
 */
export async function fillShiftForm({ date, start, end, hours, ...amounts }) {
  if (date) await pickDateOrTime(/^Date,/, date);
  if (start) {
    await pressIfPresent('Enter start and end');
    await pickDateOrTime(/^Start time,/, start);
  }
  if (end) await pickDateOrTime(/^End time,/, end);
  if (hours) {
    await pressIfPresent('Enter hours only');
    await enterText('Hours worked', hours);
  }
  for (const [name, text] of Object.entries(amounts)) await enterText(AMOUNT_LABELS[name], text);
}

/** Adds a shift with the centre button of any tab. It takes the fields of `fillShiftForm`. */
export async function addShift(fields = {}) {
  await pressControl('Add a shift');
  await fillShiftForm(fields);
  await pressControl('Save shift');
}

/** Launches the app with the options of `renderApp`, and opens the editor on a new shift. */
export function openNewShift(options) {
  return openScreen('Add a shift', options);
}

/** Launches the app with one shift built from `shiftFields`, and opens it in the editor. */
export async function openSavedShift(shiftFields, options) {
  const services = await renderApp({ ...options, shifts: [buildShift(shiftFields)] });
  await pressControl(/^\w{3}, \w{3} \d+, /);
  return services;
}

/** Presses Save and returns the latest stored shift. */
export async function saveAndReadShift(services) {
  await pressControl('Save shift');
  return (await readStoredShifts(services)).at(-1);
}
