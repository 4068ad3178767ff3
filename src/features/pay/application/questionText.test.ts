import { buildDeviceLocale } from '@test/builders/deviceLocale';
import { buildDailyShifts } from '@test/builders/shifts';

import { LANGUAGES } from '@/features/settings/domain/settings.types';
import { createLocale } from '@/i18n/locale';

import { describeCaveat, describeQuestion } from './questionText';

const DATE = '2027-01-11';
const SHIFTS = buildDailyShifts(DATE, [8, 8]);

function createTextContext(language) {
  return { ...createLocale(language, buildDeviceLocale()), currency: 'USD' };
}

it('states a caveat in the third person, with its amount', () => {
  expect(
    describeCaveat(
      { kind: 'mealBreak', shifts: SHIFTS, amountCents: 4000 },
      createTextContext('en'),
    ),
  ).toBe(
    '2 shifts show no timely meal break, and the worker has not said whether one was provided. If not, $40.00 more is owed.',
  );
});

it.each(LANGUAGES)('leaves no key or placeholder in any question or caveat in %s', (language) => {
  const context = createTextContext(language);
  const questions = [-100, 0, 100].flatMap((amountCents) => [
    ...['region', 'minimum', 'holidays', 'holidayPay', 'workday'].map((kind) => ({
      kind,
      date: DATE,
      amountCents,
    })),
    ...['mealBreak', 'shortBreaks', 'timeOfDay'].map((kind) => ({
      kind,
      shifts: SHIFTS,
      amountCents,
    })),
  ]);

  const texts = questions.flatMap((question) => [
    ...Object.values(describeQuestion(question, context)),
    describeCaveat(question, context),
  ]);

  expect(texts.join('\n')).not.toMatch(/questions\.|{{/);
});
