import { Appearance, Share } from 'react-native';

import { deviceFiles } from '@/core/infrastructure/deviceFiles';
import { deviceCipher } from '@/features/backup/infrastructure/deviceCipher';
import { deviceSecretStore } from '@/features/backup/infrastructure/deviceSecretStore';
import { deviceAuthenticator } from '@/features/lock/infrastructure/deviceAuthenticator';
import { devicePhotoCapture } from '@/features/photos/infrastructure/devicePhotoCapture';
import { devicePdfPrinter } from '@/features/reports/infrastructure/devicePdfPrinter';

import type { ExpoServices } from '../services.types';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';

export function createExpoServices(): ExpoServices {
  return {
    DateTimePicker: DeviceDateTimePicker,
    files: deviceFiles,
    photoCapture: devicePhotoCapture,
    pdfPrinter: devicePdfPrinter,
    cipher: deviceCipher,
    secretStore: deviceSecretStore,
    authenticator: deviceAuthenticator,
    async shareText(message) {
      await Share.share({ message });
    },
    setNativeTheme: (themeMode) =>
      Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode),
  };
}
