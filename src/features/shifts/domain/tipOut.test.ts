import { calculateTipOut } from './tipOut';

const basis = {
  unitCents: 1,
  cashTipsCents: 4000,
  cardTipsCents: 16005,
  salesCents: 120000,
  categorySales: [
    { category: 'Drinks', salesCents: 40000 },
    { category: 'Food', salesCents: 80000 },
  ],
};

it.each([
  [3600, { kind: 'pctSales', percent: 3 }],
  [2001, { kind: 'pctTips', percent: 10 }],
  [500, { kind: 'fixed', amountCents: 500 }],
  [0, { kind: 'pctSales', percent: 5, salesCategory: 'Wine' }],
])('suggests %i cents for %j', (expectedCents, rule) => {
  expect(calculateTipOut([rule], basis).totalCents).toBe(expectedCents);
});

it('suggests 48.00 for 5% of 400 in drinks, 2% of 800 in food and 1% of 1,200', () => {
  const rules = [
    { kind: 'pctSales', percent: 5, salesCategory: 'Drinks' },
    { kind: 'pctSales', percent: 2, salesCategory: 'Food' },
    { kind: 'pctSales', percent: 1 },
  ];

  expect(calculateTipOut(rules, basis).totalCents).toBe(4800);
});

it('rounds a tip-out to whole yen', () => {
  const rules = [{ kind: 'pctSales', percent: 3 }];
  expect(calculateTipOut(rules, { salesCents: 1234500, unitCents: 100 }).totalCents).toBe(37000);
});
