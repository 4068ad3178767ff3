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

import { getStubWagesCents } from '../domain/splitStub';
import type { Stub, StubAmounts } from '../domain/stub.types';

const grossFieldsSchema = z.object({
  gross: moneyInput,
  tipsOwed: optionalMoneyInput,
  tipsReceived: optionalMoneyInput,
  otherPay: optionalMoneyInput,
});

/** Each amount as the user types it. */
export type StubFormValues = z.input<typeof grossFieldsSchema> &
  Record<'hours' | 'overtimeHours' | 'net', string>;
export type StubFormOutput = StubAmounts & Pick<Stub, 'unclassifiedTipsCents'>;

export function toStubFormValues(stub: Stub | undefined, formatter: Formatter): StubFormValues {
  return {
    gross: formatter.formatMoneyInput(stub?.grossCents),
    tipsOwed: formatter.formatMoneyInput(stub?.tipsOwedCents),
    tipsReceived: formatter.formatMoneyInput(stub?.tipsReceivedCents),
    otherPay: formatter.formatMoneyInput(stub?.otherPayCents),
    hours: formatter.formatHoursInput(stub?.workedMinutes),
    overtimeHours: formatter.formatHoursInput(stub?.overtimeMinutes),
    net: formatter.formatMoneyInput(stub?.netCents),
  };
}

/** The unclassified tips of `editedStub` stay until either kind of tips is typed. */
function toGrossAmounts(
  { gross, tipsOwed, tipsReceived, otherPay }: z.output<typeof grossFieldsSchema>,
  editedStub: Stub | undefined,
): StubFormOutput {
  const hasTypedTips = tipsOwed !== undefined || tipsReceived !== undefined;
  return {
    grossCents: gross,
    tipsOwedCents: tipsOwed,
    tipsReceivedCents: tipsReceived,
    otherPayCents: otherPay,
    unclassifiedTipsCents: hasTypedTips ? undefined : editedStub?.unclassifiedTipsCents,
  };
}

/** Returns the typed gross and its parts, or undefined while one of them is invalid. */
export function parseGrossAmounts(
  values: Partial<StubFormValues>,
  editedStub: Stub | undefined,
): StubFormOutput | undefined {
  const { data } = grossFieldsSchema.safeParse(values);
  return data && toGrossAmounts(data, editedStub);
}

export function createStubFormSchema(
  period: DateRange,
  editedStub?: Stub,
): z.ZodType<StubFormOutput, StubFormValues> {
  const periodMinutes = (countDaysBetween(period.start, period.end) + 1) * MINUTES_PER_DAY;
  const periodHoursInput = optionalHoursInput.refine(
    (minutes = 0) => minutes <= periodMinutes,
    toErrorMessage('stubs.errors.hoursOverPeriod'),
  );
  return grossFieldsSchema
    .extend({ hours: periodHoursInput, overtimeHours: periodHoursInput, net: optionalMoneyInput })
    .refine((fields) => getStubWagesCents(toGrossAmounts(fields, editedStub)) >= 0, {
      path: ['gross'],
      error: toErrorMessage('stubs.errors.grossBelowParts'),
    })
    .refine(({ hours = Infinity, overtimeHours = 0 }) => overtimeHours <= hours, {
      path: ['overtimeHours'],
      error: toErrorMessage('stubs.errors.overtimeOverTotal'),
    })
    .transform((fields) => ({
      ...toGrossAmounts(fields, editedStub),
      workedMinutes: fields.hours,
      overtimeMinutes: fields.overtimeHours,
      netCents: fields.net,
    }));
}
