import { buildRegionJob } from '@test/builders/jobs';

import { createMinimumFormSchema } from './minimumForm';

const PERIOD = { start: '2025-06-01', end: '2025-06-07' };

function parseMinimum(ruleSetId, text) {
  return createMinimumFormSchema(buildRegionJob(ruleSetId), PERIOD).safeParse({
    minWageCents: text,
  });
}

it('rejects a state minimum below the federal one', () => {
  expect(parseMinimum('us-ny', '7.24').error.issues[0].message).toBe('pay.minimum.belowFederal');
});

it('accepts 0 where no minimum is known', () => {
  expect(parseMinimum('ae', '0').data).toEqual({ minWageCents: 0 });
});
