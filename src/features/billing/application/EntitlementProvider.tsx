import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from 'react';

import { useServices } from '@/core/ServicesContext';

import { type Entitlement, FREE_ENTITLEMENT } from '../domain/billing.types';

const EntitlementContext = createContext(FREE_ENTITLEMENT);

export function EntitlementProvider({ children }: PropsWithChildren): ReactElement {
  const { billing } = useServices();
  const [entitlement, setEntitlement] = useState(FREE_ENTITLEMENT);
  useEffect(() => {
    const refreshEntitlement = (): void => void billing.getEntitlement().then(setEntitlement);
    refreshEntitlement();
    return billing.subscribe(refreshEntitlement);
  }, [billing]);
  return <EntitlementContext value={entitlement}>{children}</EntitlementContext>;
}

export function useEntitlement(): Entitlement {
  return useContext(EntitlementContext);
}
