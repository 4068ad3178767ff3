import './preview.css';

import type { ExpoServices } from '@/services/services.types';

import { createFakeCipher } from '../cipher.fake';
import { createFakePdfPrinter } from '../pdfPrinter.fake';
import { createFakeSecretStore } from '../secretStore.fake';
import { createBrowserAuthenticator } from './browserAuthenticator';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserFiles } from './browserFiles';
import { createBrowserPhotoCapture } from './browserPhotoCapture';

export async function createBrowserServices(): Promise<ExpoServices> {
  const files = await createBrowserFiles();
  return {
    DateTimePicker: BrowserDateTimePicker,
    files,
    photoCapture: createBrowserPhotoCapture(files),
    pdfPrinter: createFakePdfPrinter(files),
    cipher: createFakeCipher(),
    secretStore: createFakeSecretStore(),
    authenticator: createBrowserAuthenticator(),
    shareText: async (message) => window.alert(message),
    setNativeTheme(themeMode) {
      document.documentElement.style.colorScheme =
        themeMode === 'system' ? 'light dark' : themeMode;
    },
  };
}
