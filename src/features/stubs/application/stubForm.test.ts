import { createStubFormSchema } from './stubForm';

function parseForm(values) {
  return createStubFormSchema({ start: '2027-03-14', end: '2027-03-20' }).safeParse({
    grossCents: '500',
    includedTipsCents: '',
    otherPayCents: '',
    workedMinutes: '',
    overtimeMinutes: '',
    ...values,
  });
}

it('needs only the gross', () => {
  expect(parseForm({ grossCents: '1.234,56' }).data).toEqual({ grossCents: 123456 });
});

it.each(['38.5', '38,5', '38:30'])('reads %s hours as 2310 minutes', (workedMinutes) => {
  expect(parseForm({ workedMinutes }).data.workedMinutes).toBe(2310);
});

it('accepts overtime hours without total hours', () => {
  expect(parseForm({ overtimeMinutes: '5' }).data.overtimeMinutes).toBe(300);
});

it.each([
  [{ grossCents: '' }, 'grossCents', 'common.required'],
  [{ grossCents: '', includedTipsCents: '600' }, 'grossCents', 'common.required'],
  [{ grossCents: '12,5,0' }, 'grossCents', 'common.moneyErrors.invalid'],
  [{ includedTipsCents: '500.01' }, 'includedTipsCents', 'stubs.errors.tipsOverGross'],
  [
    { includedTipsCents: '400', otherPayCents: '101' },
    'otherPayCents',
    'stubs.errors.otherPayOverGross',
  ],
  [{ workedMinutes: '38:75' }, 'workedMinutes', 'common.invalidHours'],
  [{ workedMinutes: '385' }, 'workedMinutes', 'stubs.errors.hoursOverPeriod'],
  [
    { workedMinutes: '4', overtimeMinutes: '5' },
    'overtimeMinutes',
    'stubs.errors.overtimeOverTotal',
  ],
])('rejects %j at %s with only %s', (values, field, message) => {
  expect(parseForm(values).error.issues).toMatchObject([{ path: [field], message }]);
});
