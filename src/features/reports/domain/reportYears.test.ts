import { buildJob } from '@test/builders/jobs';

import { getReportYear, listYearStarts } from './reportYears';

it.each([
  ['us', ['01-01']],
  ['au-hospitality', ['01-01', '07-01']],
  ['nz', ['01-01', '04-01']],
])('lists the year starts of a job under %s', (ruleSetId, expected) => {
  expect(listYearStarts([buildJob({ ruleSetId })], '2027-03-19')).toEqual(expected);
});

it.each([
  ['2027-06-30', { start: '2026-07-01', end: '2027-06-30' }],
  ['2027-07-01', { start: '2027-07-01', end: '2028-06-30' }],
])('returns the year from 07-01 that contains %s', (date, expected) => {
  expect(getReportYear('07-01', date)).toEqual(expected);
});
