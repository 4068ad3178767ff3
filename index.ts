import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createBaseServices } from '@/core/infrastructure/createBaseServices';
import { createExpoServices } from '@/core/infrastructure/createExpoServices';
import type { Services } from '@/core/services.types';
import { createDeviceBilling } from '@/features/billing/infrastructure/deviceBilling';
import { createDeviceNotifier } from '@/features/clock/infrastructure/deviceNotifier';
import { createDeviceShiftActivity } from '@/features/clock/infrastructure/deviceShiftActivity';
import { registerReconcileTask } from '@/features/clock/infrastructure/reconcileTask';

import { App } from './App';

const baseServices = createBaseServices();
const services: Services = {
  ...baseServices,
  ...createExpoServices(),
  billing: createDeviceBilling(baseServices),
  shiftActivity: createDeviceShiftActivity(),
  notifier: createDeviceNotifier(baseServices.storage),
};

void preventAutoHideAsync();
registerReconcileTask(services);
registerRootComponent(() => createElement(App, { services }));
