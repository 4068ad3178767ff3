import { getNextDueMonth, getTipLineCents, TIP_LINES } from './tipLines';

function listLineCents(tips) {
  return TIP_LINES.map((line) => getTipLineCents(line, tips));
}

describe('getTipLineCents', () => {
  const tips = { cashTipsCents: 10_000, cardTipsCents: 20_000, tipOutCents: 1500 };

  it('reports a tip-out as paid out', () => {
    expect(listLineCents(tips)).toEqual([10_000, 20_000, 1500, 28_500]);
  });

  it('reports pooled tips as paid out and the pool share as cash', () => {
    const pool = { shareCents: 22_000, includesOwnTips: true };
    expect(listLineCents({ ...tips, pool })).toEqual([32_000, 20_000, 31_500, 20_500]);
  });
});

describe('getNextDueMonth', () => {
  it.each([
    ['2027-01-10', '2026-12'],
    ['2027-01-11', '2027-01'],
  ])('returns, on %s, the month %s', (today, expected) => {
    expect(getNextDueMonth(today)).toBe(expected);
  });
});
