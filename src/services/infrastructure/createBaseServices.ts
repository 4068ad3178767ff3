import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Linking } from 'react-native';

import { logError } from '@/core/errorLog';
import { deviceClock } from '@/core/infrastructure/deviceClock';
import { deviceLifecycle } from '@/core/infrastructure/deviceLifecycle';
import { getDeviceLocale } from '@/core/infrastructure/deviceLocale';
import { createAtomicStorage } from '@/core/storage/atomicStorage';
import { createSystemUiTracker } from '@/core/systemUi';
import { createDatabase } from '@/database/database';

import type { BaseServices } from '../services.types';

export function createBaseServices(): BaseServices {
  const storage = createAtomicStorage(AsyncStorage);
  return {
    clock: deviceClock,
    createId: randomUUID,
    getDeviceLocale,
    lifecycle: deviceLifecycle,
    storage,
    database: createDatabase(storage, deviceClock),
    systemUi: createSystemUiTracker(),
    playSuccessHaptic() {
      // A phone without a vibration motor rejects the call.
      notificationAsync(NotificationFeedbackType.Success).catch((error: unknown) =>
        logError('playSuccessHaptic', error),
      );
    },
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
