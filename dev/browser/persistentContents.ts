const DATABASE_NAME = 'shiftjar-dev';
const STORE_NAME = 'files';

interface StoredFile {
  uri: string;
  bytes: Uint8Array;
}

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.addEventListener('success', () => resolve(request.result));
    request.addEventListener('error', () => reject(request.error));
  });
}

/** Returns file contents by URI. IndexedDB keeps those under `directoryUri` across reloads. */
export async function openPersistentContents(
  directoryUri: string,
): Promise<Map<string, Uint8Array>> {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.addEventListener('upgradeneeded', () =>
    openRequest.result.createObjectStore(STORE_NAME, { keyPath: 'uri' }),
  );
  const database = await waitForRequest(openRequest);

  function openStore(): IDBObjectStore {
    return database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
  }

  class PersistentContents extends Map<string, Uint8Array> {
    constructor(storedFiles: readonly StoredFile[]) {
      super();
      for (const { uri, bytes } of storedFiles) super.set(uri, bytes);
    }

    override set(uri: string, bytes: Uint8Array): this {
      if (uri.startsWith(directoryUri)) openStore().put({ uri, bytes });
      return super.set(uri, bytes);
    }

    override delete(uri: string): boolean {
      openStore().delete(uri);
      return super.delete(uri);
    }
  }

  return new PersistentContents(await waitForRequest(openStore().getAll()));
}
