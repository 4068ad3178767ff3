import { enterText, pressControl } from '@test/actions/controls';
import { openScreen } from '@test/renderApp';

const STUB_FIELD_LABELS = {
  gross: 'Gross pay, before tax',
  tipsOwed: 'Tips paid on this check',
  tipsReceived: 'Tips already taken home',
  hours: 'Total hours',
  overtime: 'Overtime hours',
};

/** Launches the app and opens the Pay tab, by default on the period from 2027-03-14 to 03-20. */
export function openPayTab(options) {
  return openScreen('Pay', { now: '2027-03-20 12:00', ...options });
}

/** Fills the open stub form with the texts in `values`, and presses Save. */
export async function submitStubForm(values) {
  for (const [field, text] of Object.entries(values)) {
    await enterText(STUB_FIELD_LABELS[field], text);
  }
  await pressControl('Save');
}

export async function enterStub(values) {
  await pressControl('Compare stub');
  await submitStubForm(values);
}

export async function answerQuestion(answerLabel) {
  await pressControl(answerLabel);
  await pressControl('Save answer');
}
