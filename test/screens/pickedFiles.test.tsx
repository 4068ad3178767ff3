import { pressControl } from '@test/actions/controls';
import { openScreen } from '@test/renderApp';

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
