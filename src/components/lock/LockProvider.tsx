import type { PropsWithChildren, ReactNode } from 'react';

export function LockProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
