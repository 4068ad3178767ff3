import { Platform } from 'react-native';

import { createBaseServices } from '@/services/infrastructure/createBaseServices';
import type { ExpoServices } from '@/services/services.types';

import { createDevActivity } from './activity/createDevActivity';
import { createDevBilling } from './billing/createDevBilling';
import type { DevEnvironment } from './dev.types';
import { createSampleActions } from './samples/sampleActions';

/** Each set is imported on demand, because its modules load only on its own platform. */
async function loadExpoServices(): Promise<ExpoServices> {
  if (Platform.OS === 'web') {
    return (await import('./browser/createBrowserServices')).createBrowserServices();
  }
  return (await import('@/services/infrastructure/createExpoServices')).createExpoServices();
}

export async function createDevEnvironment(): Promise<DevEnvironment> {
  const baseServices = createBaseServices();
  const expoServices = await loadExpoServices();
  const { billing, actions: billingActions } = await createDevBilling(baseServices);
  const {
    shiftActivity,
    notifier,
    actions: activityActions,
  } = await createDevActivity(baseServices, expoServices.files);
  const services = {
    ...baseServices,
    ...expoServices,
    billing,
    shiftActivity,
    notifier,
  };
  return {
    services,
    actions: [...createSampleActions(services), ...billingActions, ...activityActions],
  };
}
