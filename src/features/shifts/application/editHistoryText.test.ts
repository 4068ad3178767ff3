import { buildDeviceLocale } from '@test/builders/deviceLocale';
import { buildJob } from '@test/builders/jobs';
import { buildShift, buildTipPool } from '@test/builders/shifts';

import { createLocale } from '@/i18n/locale';

import { applyShiftEdit } from '../domain/editHistory';
import { describeEditEntry } from './editHistoryText';

const { t, formatter } = createLocale('en', buildDeviceLocale());
const jobs = [buildJob(), buildJob({ id: 'job-2', name: 'Lantern' })];
const context = { t, formatter, currency: 'USD', jobs };

function formatEntry(entry) {
  const { label, oldText, newText } = describeEditEntry(entry, context);
  return `${label}: ${oldText} → ${newText}`.replace(/\s/g, ' ');
}

const unpaidBreak = { start: '2027-03-15 12:00', end: '2027-03-15 12:30', paid: false };
const drinksRule = { id: 'bar', name: '', kind: 'pctSales', percent: 5, salesCategory: 'Drinks' };
const pool = buildTipPool();

it.each([
  ['Cash tips: $0.00 → $55.00', { cashTipsCents: 5500 }],
  ['Sales: (empty) → $500.00', { salesCents: 50000 }],
  ['Job: Harbor Grill → Lantern', { jobId: 'job-2' }],
  ['Role: Main role → Bar', { roleId: 'name:Bar' }],
  [
    'End: Mar 15, 5:00 PM → Mar 16, 1:15 AM',
    { time: buildShift({ end: '2027-03-16 01:15' }).time },
  ],
  [
    'Breaks: (empty) → 12:00 – 12:30 PM (unpaid)',
    { time: buildShift({ breaks: [unpaidBreak] }).time },
  ],
  ['Rest day: No → Yes', { isRestDay: true }],
  ['Distance: (empty) → 42.5 km', { distance: { value: 42.5, unit: 'km' } }],
  ['Photos: (empty) → 1 photo', { photos: [{ id: 'photo-1', takenAtMs: 0 }] }],
  ['Tip pool: (empty) → $220.00 of $880.00 (8 of 32 h, own tips pooled)', { pool }],
  [
    'Sales by category: (empty) → Drinks $400.00',
    { tipOutItems: [{ rule: drinksRule, categorySalesCents: 40000, amountCents: 2000 }] },
  ],
])('describes an edit as "%s"', (expectedText, changes) => {
  const shift = buildShift();

  const { history } = applyShiftEdit(shift, { ...shift, ...changes }, 1);

  expect(history.map(formatEntry)).toEqual([expectedText]);
});

it.each([
  ['start', 'Start: (empty) → (unreadable)'],
  ['constructor', 'Other change: (empty) → (unreadable)'],
])('shows no internal value for a malformed "%s" entry', (field, expectedText) => {
  expect(formatEntry({ editedAtMs: 1, field, oldValue: '', newValue: '{"a":1}' })).toBe(
    expectedText,
  );
});

it('says that a photo was replaced', () => {
  expect(formatEntry({ field: 'photos', oldValue: '["a"]', newValue: '["b"]' })).toBe(
    'Photos: 1 photo → 1 photo · 1 replaced',
  );
});
