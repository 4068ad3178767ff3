import { launchApp } from './renderApp';
import { createTestServices } from './testServices';

/** Launches the app, as `renderApp` does, after corrupting the stored shifts of `month`. */
export async function renderDamagedApp(month, options) {
  const services = await createTestServices(options);
  const monthKey = (await services.storage.getAllKeys()).find((key) => key.endsWith(month));
  await services.storage.setItem(monthKey, '[{"id":');
  return launchApp(services);
}
