import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createDeviceBilling } from '@/features/billing/infrastructure/deviceBilling';
import { createDeviceNotifier } from '@/features/clock/infrastructure/deviceNotifier';
import { createDeviceShiftActivity } from '@/features/clock/infrastructure/deviceShiftActivity';
import { registerReconcileTask } from '@/features/clock/infrastructure/reconcileTask';
import { createBaseServices } from '@/services/infrastructure/createBaseServices';
import { createExpoServices } from '@/services/infrastructure/createExpoServices';
import type { Services } from '@/services/services.types';

import { App } from './App';

const baseServices = createBaseServices();
const expoServices = createExpoServices();
const services: Services = {
  ...baseServices,
  ...expoServices,
  billing: createDeviceBilling(baseServices),
  shiftActivity: createDeviceShiftActivity(),
  notifier: createDeviceNotifier(expoServices.files),
};

void preventAutoHideAsync();
registerReconcileTask(services);
registerRootComponent(() => createElement(App, { services }));
