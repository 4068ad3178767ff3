import { z } from 'zod';

import {
  moneyInput,
  optionalHoursInput,
  optionalMoneyInput,
  toErrorMessage,
} from '@/core/inputSchemas';
import type { Formatter } from '@/i18n/locale';
import { countDaysBetween, type DateRange } from '@/utils/calendarDate';
import { MINUTES_PER_DAY } from '@/utils/localTime';

import type { Stub, StubAmounts } from '../domain/stub.types';

/** Each amount as the user types it. */
type StubFormValues = Record<keyof StubAmounts, string>;

export function toStubFormValues(stub: Stub | undefined, formatter: Formatter): StubFormValues {
  return {
    grossCents: formatter.formatMoneyInput(stub?.grossCents),
    includedTipsCents: formatter.formatMoneyInput(stub?.includedTipsCents),
    otherPayCents: formatter.formatMoneyInput(stub?.otherPayCents),
    workedMinutes: formatter.formatHoursInput(stub?.workedMinutes),
    overtimeMinutes: formatter.formatHoursInput(stub?.overtimeMinutes),
  };
}

export function createStubFormSchema(period: DateRange): z.ZodType<StubAmounts, StubFormValues> {
  const periodMinutes = (countDaysBetween(period.start, period.end) + 1) * MINUTES_PER_DAY;
  const periodHoursInput = optionalHoursInput.refine(
    (minutes = 0) => minutes <= periodMinutes,
    toErrorMessage('stubs.errors.hoursOverPeriod'),
  );
  return z
    .object({
      grossCents: moneyInput,
      includedTipsCents: optionalMoneyInput,
      otherPayCents: optionalMoneyInput,
      workedMinutes: periodHoursInput,
      overtimeMinutes: periodHoursInput,
    })
    .refine(({ grossCents, includedTipsCents = 0 }) => includedTipsCents <= grossCents, {
      path: ['includedTipsCents'],
      error: toErrorMessage('stubs.errors.tipsOverGross'),
      abort: true,
    })
    .refine(
      ({ grossCents, includedTipsCents = 0, otherPayCents = 0 }) =>
        includedTipsCents + otherPayCents <= grossCents,
      {
        path: ['otherPayCents'],
        error: toErrorMessage('stubs.errors.otherPayOverGross'),
      },
    )
    .refine(
      ({ workedMinutes = Infinity, overtimeMinutes = 0 }) => overtimeMinutes <= workedMinutes,
      {
        path: ['overtimeMinutes'],
        error: toErrorMessage('stubs.errors.overtimeOverTotal'),
      },
    );
}
