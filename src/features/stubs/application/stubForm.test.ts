import { createStubFormSchema } from './stubForm';

function parseForm(values, editedStub) {
  return createStubFormSchema({ start: '2027-03-14', end: '2027-03-20' }, editedStub).safeParse({
    gross: '500',
    tipsOwed: '',
    tipsReceived: '',
    net: '',
    otherPay: '',
    hours: '',
    overtimeHours: '',
    ...values,
  });
}

it('needs only the gross', () => {
  expect(parseForm({ gross: '1.234,56' }).data).toEqual({ grossCents: 123456 });
});

it.each(['38.5', '38,5', '38:30'])('reads %s hours as 2310 minutes', (hours) => {
  expect(parseForm({ hours }).data.workedMinutes).toBe(2310);
});

it('keeps unclassified tips while both tip fields are blank', () => {
  expect(parseForm({}, { unclassifiedTipsCents: 9000 }).data.unclassifiedTipsCents).toBe(9000);
});

it('replaces unclassified tips with typed ones', () => {
  expect(parseForm({ tipsOwed: '90' }, { unclassifiedTipsCents: 9000 }).data).toEqual({
    grossCents: 50000,
    tipsOwedCents: 9000,
  });
});

it('accepts overtime hours without total hours', () => {
  expect(parseForm({ overtimeHours: '5' }).data.overtimeMinutes).toBe(300);
});

it.each([
  [{ gross: '' }, 'gross', 'common.required'],
  [{ gross: '', tipsOwed: '600' }, 'gross', 'common.required'],
  [{ gross: '12,5,0' }, 'gross', 'common.moneyErrors.invalid'],
  [{ tipsOwed: '500.01' }, 'gross', 'stubs.errors.grossBelowParts'],
  [{ tipsOwed: '400', otherPay: '101' }, 'gross', 'stubs.errors.grossBelowParts'],
  [{ hours: '38:75' }, 'hours', 'common.invalidHours'],
  [{ hours: '385' }, 'hours', 'stubs.errors.hoursOverPeriod'],
  [{ hours: '4', overtimeHours: '5' }, 'overtimeHours', 'stubs.errors.overtimeOverTotal'],
])('rejects %j at %s with only %s', (values, field, message) => {
  expect(parseForm(values).error.issues).toMatchObject([{ path: [field], message }]);
});
