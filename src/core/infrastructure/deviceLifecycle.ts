import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, AppStatus } from '../appLifecycle.types';

function toAppStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const deviceLifecycle: AppLifecycle = {
  getStatus: () => toAppStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(toAppStatus(status)),
    );
    return () => subscription.remove();
  },
};
