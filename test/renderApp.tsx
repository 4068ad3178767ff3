import { flushUpdates, pressControl } from '@test/actions/controls';
import { createTestServices } from '@test/testServices';
import { render, screen } from '@testing-library/react-native';

import { createDatabase } from '@/database/database';

import { App } from '../App';

// With a constant time, React never splits a render according to the machine's speed. It also stops
// capturing a stack for each element after the first 10,000, which is otherwise a limit per second.
performance.now = () => 0;

/** Timers are fake while the app is rendered, so that no update happens outside `act`. */
export async function launchApp(services) {
  jest.useFakeTimers({
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
    ],
  });
  render(<App services={services} />);
  await flushUpdates(services.database.open);
  await flushUpdates(services.database.loadHistory);
  return services;
}

afterEach(() => jest.useRealTimers());

/** Launches the whole app. It takes the options of `createTestServices` and returns the services. */
export async function renderApp(options) {
  return launchApp(await createTestServices(options));
}

/** Like `renderApp`, then opens the screen that the control `label` on Today leads to. */
export async function openScreen(label, options) {
  const services = await renderApp(options);
  await pressControl(label);
  return services;
}

/** Ends the app's process, runs `whileClosed`, and launches the app on the same phone. */
export async function restartApp(services, whileClosed = () => {}) {
  screen.unmount();
  await whileClosed();
  return launchApp({ ...services, database: createDatabase(services.storage, services.clock) });
}
