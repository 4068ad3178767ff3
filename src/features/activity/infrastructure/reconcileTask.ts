import type { Services } from '@/core/services.types';

export function registerReconcileTask(_services: Services): void {}
