import { buildDeviceLocale } from '@test/builders/deviceLocale';

import { LANGUAGES } from '@/features/settings/domain/settings.types';
import { createLocale } from '@/i18n/locale';

import { listRuleSets } from '../domain/ruleSets';
import { describeRuleSet } from './ruleSetText';

const ENGLISH = createLocale('en', buildDeviceLocale());

function describeJob(overrides, date = '2027-03-19', locale = ENGLISH) {
  return describeRuleSet({ options: [], ...overrides }, date, locale);
}

it.each([
  ['us', 'Overtime after 40 hours a week, at 1.5 times.'],
  ['us-8-80', 'Overtime after 8 hours a day or 80 hours in 14 days, at 1.5 times.'],
  [
    'us-ca',
    'Overtime after 8 hours a day, 40 hours a week or 6 days in a workweek, at 1.5 times, and 2 times after 12 hours a day.',
  ],
  [
    'mx',
    'Overtime after 8 hours a day or 46 hours a week, at 2 times, and 3 times after 9 overtime hours a week.',
  ],
  ['gb', 'Overtime is paid as the contract says.'],
])('states the rule of %s in one sentence', (ruleSetId, expected) => {
  expect(describeJob({ ruleSetId }).rule).toBe(expected);
});

it('uses the threshold in force on the date', () => {
  expect(describeJob({ ruleSetId: 'cl' }, '2025-01-01').rule).toContain('44 hours a week');
});

it("uses the threshold of the job's options", () => {
  const { rule } = describeJob({ ruleSetId: 'us-ak', options: ['compressedSchedule'] });

  expect(rule).toContain('10 hours a day');
});

it("states the contract's overtime where the law sets none", () => {
  const contractOvertime = { weeklyMinutes: 2250, multiplier: 1.25 };

  expect(describeJob({ ruleSetId: 'gb', contractOvertime }).rule).toBe(
    'Overtime after 37.5 hours a week, at 1.25 times.',
  );
});

it('gives the date and statute', () => {
  expect(describeJob({ ruleSetId: 'mx' }).source).toBe(
    'Rules as of Jan 8, 2027: Ley Federal del Trabajo.',
  );
});

it("lists the region's own omissions before the general ones", () => {
  expect(describeJob({ ruleSetId: 'us-ny' }).notCounted).toMatch(
    /^Not counted: the limit on untipped work, fixed salaries/,
  );
});

it.each(LANGUAGES)('leaves no key or placeholder in any description in %s', (language) => {
  const locale = createLocale(language, buildDeviceLocale());

  const texts = listRuleSets().flatMap(({ id }) =>
    Object.values(describeJob({ ruleSetId: id }, '2027-03-19', locale)),
  );

  expect(texts.join('\n')).not.toMatch(/regions\.|{{/);
});
