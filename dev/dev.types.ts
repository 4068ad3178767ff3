import type { Services } from '@/core/services.types';

/** A button in the dev controls. */
export interface DevAction {
  label: string;
  run(): void | Promise<void>;
}

export interface DevEnvironment {
  services: Services;
  actions: DevAction[];
}
