/**
 * Android reports the app as in the background while a picker, a share sheet, a permission prompt
 * or a purchase sheet covers it. Calls that open one are tracked, so that the app lock can
 * distinguish them from an app switch.
 */
export interface SystemUiTracker {
  track<Result>(openSystemUi: () => Promise<Result>): Promise<Result>;
  isOpen(): boolean;
  /** Forgets the open calls. One never settles after Android has recreated its activity. */
  reset(): void;
}

export function createSystemUiTracker(): SystemUiTracker {
  const openCalls = new Set<symbol>();
  return {
    async track(openSystemUi) {
      const call = Symbol();
      openCalls.add(call);
      try {
        return await openSystemUi();
      } finally {
        openCalls.delete(call);
      }
    },
    isOpen: () => openCalls.size > 0,
    reset: () => openCalls.clear(),
  };
}
