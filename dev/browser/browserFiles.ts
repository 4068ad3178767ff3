import type { Files } from '@/core/files.types';

import { createFakeFiles, getFileName } from '../files.fake';
import { openPersistentContents } from './persistentContents';

const CONTAINER_URI = 'file:///browser';

/** Opens the browser's file chooser. Resolves to undefined when the user cancels. */
export function chooseBrowserFile(accept = ''): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** The fake printer's files hold HTML, which the browser's print dialog can save as a PDF. */
function openPrintDialog(htmlBytes: Uint8Array): void {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = new TextDecoder().decode(htmlBytes);
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

/** The document directory survives a reload. Sharing or saving a file downloads it. */
export async function createBrowserFiles(): Promise<Files> {
  const contents = await openPersistentContents(`${CONTAINER_URI}/documents/`);
  const files = createFakeFiles(CONTAINER_URI, contents);

  async function downloadFile(uri: string, mimeType: string): Promise<void> {
    const blob = new Blob([(await files.readBytes(uri)).slice()], { type: mimeType });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = getFileName(uri);
    link.click();
  }

  return {
    ...files,
    async pickFile() {
      const file = await chooseBrowserFile();
      if (file) files.setNextPickedFile(file.name, new Uint8Array(await file.arrayBuffer()));
      return files.pickFile();
    },
    async saveToPickedDirectory(uri) {
      await downloadFile(uri, 'application/octet-stream');
      return true;
    },
    async shareFile(uri, mimeType) {
      if (mimeType === 'application/pdf') openPrintDialog(await files.readBytes(uri));
      else await downloadFile(uri, mimeType);
    },
  };
}
