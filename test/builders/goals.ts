/** Builds a goal of 1,000.00 in tips for March 2027. */
export function buildGoal(overrides = {}) {
  return {
    id: 'goal-1',
    kind: 'tips',
    month: '2027-03',
    currency: 'USD',
    targetCents: 100000,
    ...overrides,
  };
}
