import { openBackupScreen } from '@test/actions/backup';
import { pressControl } from '@test/actions/controls';
import { openScreen, restartApp } from '@test/renderApp';

import { getPickedFileUri } from '@/core/temporaryFiles';

it.each([
  ['an import', /^Import/, /^Choose a/],
  ['a restore', /^Backup/, /^Restore a backup/],
])("deletes the picker's copy of a file after %s reads it", async (_, screenLabel, buttonLabel) => {
  const { files } = await openScreen('Settings');
  await pressControl(screenLabel);
  files.setNextPickedFile('notes.txt', Uint8Array.of(1, 2, 3));

  await pressControl(buttonLabel);

  expect(files.getSizeBytes(getPickedFileUri(files))).toBeNull();
});

it('opens a picker again after Android recreates the activity under an earlier one', async () => {
  const services = await openScreen('Settings');
  const pickFile = jest.spyOn(services.files, 'pickFile').mockReturnValue(new Promise(() => {}));
  await pressControl(/^Backup/);
  await pressControl(/^Restore a backup/);

  await restartApp(services);
  await openBackupScreen();
  await pressControl(/^Restore a backup/);

  expect(pickFile).toHaveBeenCalledTimes(2);
});
