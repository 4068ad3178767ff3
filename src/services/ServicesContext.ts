import { createContext } from 'react';

import { useRequiredContext } from '@/core/useRequiredContext';

import type { Services } from './services.types';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
