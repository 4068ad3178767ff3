import { File } from 'expo-file-system';

import { deviceFiles } from './deviceFiles';

/** A file of Android's Downloads provider, whose URI ends in an id. */
function mockPickedDocument(size) {
  const document = {
    uri: 'content://com.android.providers.downloads.documents/document/msf%3A42',
    name: 'msf:42',
    size,
    copy: jest.fn(async (directory) => new File(directory, 'March shifts.csv').create()),
  };
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: document });
  return document;
}

it('returns the name that Android shows for a picked document', async () => {
  mockPickedDocument(2000);

  expect((await deviceFiles.pickFile()).name).toBe('March shifts.csv');
});

it('does not copy a picked document of 1 GB', async () => {
  const document = mockPickedDocument(1_000_000_000);

  await deviceFiles.pickFile();

  expect(document.copy).not.toHaveBeenCalled();
});

it('moves a file into a directory that does not exist yet', async () => {
  const sourceUri = deviceFiles.getCacheUri('images/slip.jpg');
  const destinationUri = deviceFiles.getDocumentUri('photos/1/slip.jpg');
  deviceFiles.writeBytes(sourceUri, Uint8Array.of(1, 2, 3));

  await deviceFiles.moveFile(sourceUri, destinationUri);

  expect([...(await deviceFiles.readBytes(destinationUri))]).toEqual([1, 2, 3]);
});
