import { allocateMoney, parseMoneyInput, roundCents } from './money';

describe('parseMoneyInput', () => {
  it.each([
    ['12,50', 1250],
    ['12.5', 1250],
    ['1.234,56', 123456],
    ['1,234.56', 123456],
    ['1\u202f234,56', 123456],
    ['1.234.567', 123456700],
    [' 40 ', 4000],
    ['.5', 50],
    ['19.', 1900],
  ])('parses %j as %i cents', (input, cents) => {
    expect(parseMoneyInput(input)).toEqual({ ok: true, cents });
  });

  it.each([
    ['12,5,0', 'invalid'],
    ['', 'invalid'],
    ['1e3', 'invalid'],
    ['0.125', 'invalid'],
    ['1.234', 'ambiguous'],
    ['-5', 'negative'],
    ['1000000000', 'tooLarge'],
  ])('rejects %j as %s', (input, error) => {
    expect(parseMoneyInput(input)).toEqual({ ok: false, error });
  });
});

describe('roundCents', () => {
  it.each([
    [5437.5, 5438],
    [1.005 * 100, 101],
    [-2.5, -3],
    [-0.2, 0],
  ])('rounds %d to %i', (exactCents, expected) => {
    expect(roundCents(exactCents)).toBe(expected);
  });
});

describe('allocateMoney', () => {
  it.each([
    ['alternates half cents', 22425, [11212.5, 11212.5], 'USD', [11213, 11212]],
    ['gives a difference to the last part that is not 0', 301, [100, 200, 0], 'USD', [100, 201, 0]],
    ['uses whole units of yen', 1000, [333.3, 333.3, 333.4], 'JPY', [300, 400, 300]],
  ])('%s', (_description, totalCents, exactParts, currency, expected) => {
    expect(allocateMoney(totalCents, exactParts, currency)).toEqual(expected);
  });
});
