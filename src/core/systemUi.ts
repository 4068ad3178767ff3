/**
 * Android reports the app as in the background while a picker, a share sheet, a permission prompt
 * or a purchase sheet covers it. Calls that open one are tracked, so that the app lock can
 * distinguish them from an app switch.
 */
export interface SystemUiTracker {
  track<Result>(openSystemUi: () => Promise<Result>): Promise<Result>;
  isOpen(): boolean;
}

export function createSystemUiTracker(): SystemUiTracker {
  let openCount = 0;
  return {
    async track(openSystemUi) {
      openCount += 1;
      try {
        return await openSystemUi();
      } finally {
        openCount -= 1;
      }
    },
    isOpen: () => openCount > 0,
  };
}
