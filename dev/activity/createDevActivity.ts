import type { BaseServices, Services } from '@/core/services.types';

import type { DevAction } from '../dev.types';

interface DevActivity extends Pick<Services, 'shiftActivity' | 'notifier'> {
  actions: DevAction[];
}

export async function createDevActivity(_services: BaseServices): Promise<DevActivity> {
  return { shiftActivity: {}, notifier: {}, actions: [] };
}
