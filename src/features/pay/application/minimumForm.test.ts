import { createMinimumFormSchema } from './minimumForm';

const schema = createMinimumFormSchema(1442);

it('returns cents, and no cash minimum for an empty field', () => {
  expect(schema.parse({ minWage: '14,80', minCashWage: '' })).toEqual({ minWageCents: 1480 });
});

it.each([
  ['14.41', '', 'questions.minimum.belowKnown'],
  ['14.80', '14.81', 'questions.minimum.cashAboveMinimum'],
])(
  'rejects the minimum "%s" with the cash minimum "%s" as %s',
  (minWage, minCashWage, expected) => {
    expect(schema.safeParse({ minWage, minCashWage }).error.issues[0].message).toBe(expected);
  },
);
