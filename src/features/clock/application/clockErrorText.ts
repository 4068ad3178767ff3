import type { TFunction } from 'i18next';

import type { ClockError } from '../domain/clockValidation';

export function describeClockError(error: ClockError, t: TFunction): string {
  switch (error) {
    case 'overlap':
    case 'inFuture':
    case 'startAfterPunch':
    case 'alreadyEnded':
      return t(`today.errors.${error}`);
    default:
      return t(`editor.errors.${error}`);
  }
}
