import { pressControl } from '@test/actions/controls';
import { launchApp, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/testServices';
import { screen } from '@testing-library/react-native';

import { StorageError } from '@/core/storage/storageErrors';

async function failStartWith(error) {
  const services = await renderApp();
  jest.spyOn(services.database, 'commit').mockRejectedValueOnce(error);
  await pressControl('Start shift');
  return services;
}

it('suggests freeing space after a storage error', async () => {
  await failStartWith(new StorageError());
  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
});

it('suggests a report after a programming error', async () => {
  await failStartWith(new TypeError());
  expect(screen.getByText(/^Not saved: something went wrong/)).toBeOnTheScreen();
});

it('shares the log that Settings shows', async () => {
  const { files } = await failStartWith(new TypeError());
  await pressControl('Settings');
  await pressControl('Report a problem');
  await pressControl('Share the log');
  const sharedText = new TextDecoder().decode(await files.readBytes(files.sharedFiles[0].uri));
  expect(screen.getByText(/runSave: TypeError/)).toHaveTextContent(sharedText);
});

it('shows the error of a store that cannot be opened', async () => {
  const services = await createTestServices();
  jest.spyOn(services.storage, 'getItem').mockRejectedValue(new StorageError());
  await launchApp(services);
  await pressControl('Report a problem');
  expect(screen.getByText(/openDatabase: StorageError/)).toBeOnTheScreen();
});

it('shows the error that crashed the screens', async () => {
  const services = await createTestServices();
  services.notifier.subscribeToTaps = () => {
    throw new TypeError();
  };
  // React prints each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await launchApp(services);
  await pressControl('Report a problem');
  expect(screen.getByText(/render: TypeError/)).toBeOnTheScreen();
});
