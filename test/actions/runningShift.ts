import { enterText, pressControl } from '@test/actions/controls';
import { buildRunningShift } from '@test/builders/shifts';
import { renderApp } from '@test/renderApp';

/** Launches the app with a shift that has run since 17:00 on March 19. */
export function renderRunningShift(now, options) {
  return renderApp({ now, runningShift: buildRunningShift(), ...options });
}

export async function addTip(amount, kind) {
  await pressControl('Add tip');
  await enterText('Amount', amount);
  await pressControl(kind);
}
