import { buildJob } from '@test/builders/jobs';

import { jobSchema } from './job.types';

it('rejects a job whose rule set is not bundled', () => {
  const { error } = jobSchema.safeParse(
    buildJob({ termChanges: [{ effectiveFrom: '2027-01-03', ruleSetId: 'us-xx' }] }),
  );
  expect(error.issues[0].message).toBe('ruleSetId must name a bundled rule set, received "us-xx"');
});
