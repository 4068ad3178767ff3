import { flushUpdates, pressControl } from '@test/actions/controls';
import { openScreen } from '@test/renderApp';

export async function openImport(options) {
  const services = await openScreen('Settings', { tier: 'free', ...options });
  await pressControl(/^Import shifts/);
  return services;
}

/** The preview, and then its plan, each start in an effect after the previous flush. */
export async function pressAndAwaitPreview(label) {
  await pressControl(label);
  await flushUpdates();
  await flushUpdates();
}

export async function pickFile(services, content) {
  services.files.setNextPickedFile('tips.csv', new Uint8Array(Buffer.from(content)));
  await pressAndAwaitPreview('Choose a file');
}

export async function renderPreview(content, options = {}) {
  const services = await openImport(options);
  await pickFile(services, content);
  return services;
}
