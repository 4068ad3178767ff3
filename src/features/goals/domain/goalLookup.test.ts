import { buildGoal } from '@test/builders/goals';

import { findPreviousGoal } from './goalLookup';

it('finds the latest earlier goal with the same kind and currency', () => {
  const expected = buildGoal({ month: '2027-01' });
  const goals = [
    buildGoal({ month: '2026-12' }),
    expected,
    buildGoal({ month: '2027-02', kind: 'earnings' }),
    buildGoal({ month: '2027-02', currency: 'MXN' }),
    buildGoal({ month: '2027-04' }),
  ];

  expect(findPreviousGoal(goals, { kind: 'tips', month: '2027-03', currency: 'USD' })).toBe(
    expected,
  );
});
