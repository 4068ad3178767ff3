import type { Services } from '@/services/services.types';

/** A button in the dev controls. */
export interface DevAction {
  label: string;
  run(): void | Promise<void>;
}

export interface DevEnvironment {
  services: Services;
  actions: DevAction[];
}
