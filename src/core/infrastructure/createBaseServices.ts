import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Linking } from 'react-native';

import type { BaseServices } from '../services.types';
import { createDatabase } from '../storage/database';
import { createSystemUiTracker } from '../systemUi';
import { deviceClock } from './deviceClock';
import { deviceLifecycle } from './deviceLifecycle';
import { getDeviceLocale } from './deviceLocale';

export function createBaseServices(): BaseServices {
  return {
    clock: deviceClock,
    createId: randomUUID,
    getDeviceLocale,
    lifecycle: deviceLifecycle,
    storage: AsyncStorage,
    database: createDatabase(AsyncStorage, deviceClock),
    systemUi: createSystemUiTracker(),
    playSuccessHaptic() {
      // A phone without a vibration motor rejects the call.
      notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
    },
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
