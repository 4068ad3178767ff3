import { insertRate } from './rateHistory';
import { findRateInForce } from './rates';

const TODAY = '2027-03-19';
const buildRate = (effectiveFrom, baseRateCents) => ({ effectiveFrom, baseRateCents });
const JANUARY_RATE = buildRate('2027-01-01', 1000);

it.each([
  ['after', '2027-02-01', '2027-01-31'],
  ['on', '2027-01-01', '2026-12-31'],
  ['before', '2026-06-01', '2026-05-01'],
])('keeps 10.00 until a raise dated %s the first row', (_relation, raiseDate, earlierDate) => {
  const rates = insertRate([JANUARY_RATE], buildRate(raiseDate, 1200), TODAY);

  const dates = [earlierDate, raiseDate, TODAY];
  expect(dates.map((date) => findRateInForce(rates, date).baseRateCents)).toEqual([
    1000, 1200, 1200,
  ]);
});

it('replaces a row that took effect after a backdated raise', () => {
  const raise = buildRate('2027-02-01', 1300);
  const rates = insertRate([JANUARY_RATE, buildRate('2027-03-01', 1200)], raise, TODAY);
  expect(rates).toEqual([JANUARY_RATE, raise]);
});

it('keeps a row that takes effect after today', () => {
  const raise = buildRate('2027-02-01', 1100);
  const futureRate = buildRate('2027-06-01', 1200);
  const rates = insertRate([JANUARY_RATE, futureRate], raise, TODAY);
  expect(rates).toEqual([JANUARY_RATE, raise, futureRate]);
});
