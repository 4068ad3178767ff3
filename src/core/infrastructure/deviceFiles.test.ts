import { Directory, File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import { deletePickedFile, deleteTemporaryFiles } from '../temporaryFiles';
import { deviceFiles } from './deviceFiles';
import { findDocumentSaverModule } from './documentSaverModule';

jest.mock('./documentSaverModule');

afterEach(() => jest.restoreAllMocks());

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

it('copies the whole of a document that its provider serves through a pipe', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (target) => target.create());
  copyAsync.mockImplementation(async ({ to }) => deviceFiles.writeBytes(to, Uint8Array.of(1, 2)));
  const destinationUri = deviceFiles.getCacheUri('opened/backup');

  await deviceFiles.copyFile('content://cloud.drive/document/7', destinationUri);

  expect(deviceFiles.getSizeBytes(destinationUri)).toBe(2);
});

it.each([
  ['after use', deletePickedFile],
  ['with the other temporary files', deleteTemporaryFiles],
])("deletes the iOS picker's copy %s", async (_, deleteFiles) => {
  const inboxUri = deviceFiles.getCacheUri('Inbox/tips.csv');
  deviceFiles.writeBytes(inboxUri, Uint8Array.of(1));
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: new File(inboxUri) });
  const { uri } = await deviceFiles.pickFile();

  deleteFiles(deviceFiles);

  expect([inboxUri, uri].map(deviceFiles.getSizeBytes)).toEqual([null, null]);
});

describe('saving a file', () => {
  const uri = deviceFiles.getCacheUri('backup.shiftjar');

  function rejectDirectoryPicker(code) {
    findDocumentSaverModule.mockReturnValue(null);
    const error = Object.assign(new Error(code), { code });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);
  }

  it('creates a document on Android', async () => {
    const saveDocument = jest.fn(async () => true);
    findDocumentSaverModule.mockReturnValue({ saveDocument });

    await deviceFiles.saveToPickedDirectory(uri);

    expect(saveDocument.mock.calls).toEqual([[uri]]);
  });

  it('resolves to false when the directory picker is cancelled', async () => {
    rejectDirectoryPicker('ERR_FILE_PICKING_CANCELLED');

    expect(await deviceFiles.saveToPickedDirectory(uri)).toBe(false);
  });

  it('rejects when the directory picker cannot open', async () => {
    rejectDirectoryPicker('ERR_MISSING_VIEW_CONTROLLER');

    await expect(deviceFiles.saveToPickedDirectory(uri)).rejects.toThrow('VIEW_CONTROLLER');
  });
});
