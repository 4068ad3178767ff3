import { useEffect, useState } from 'react';

/** Long enough for iOS to finish dismissing a modal that has no animation. */
const DISMISSAL_DURATION_MS = 100;

let mountedModalCount = 0;

/**
 * Delays a native modal that replaces another in the same render. iOS drops a presentation that
 * starts during a dismissal, and React Native does not repeat it.
 */
export function useCanPresentModal(): boolean {
  const [canPresent, setCanPresent] = useState(() => mountedModalCount === 0);

  useEffect(() => {
    mountedModalCount += 1;
    return () => {
      mountedModalCount -= 1;
    };
  }, []);

  useEffect(() => {
    if (canPresent) return undefined;
    const timer = setTimeout(() => setCanPresent(true), DISMISSAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [canPresent]);

  return canPresent;
}
