import { buildJob } from '@test/builders/jobs';

import { listClaimPeriods } from './claimPeriods';

const WEEKLY = buildJob({ payPeriod: 'weekly', periodAnchor: '2027-03-07' });

describe('listClaimPeriods', () => {
  it('widens the range to whole pay periods', () => {
    expect(listClaimPeriods(WEEKLY, [], { start: '2027-03-10', end: '2027-03-14' })).toEqual([
      { start: '2027-03-07', end: '2027-03-13' },
      { start: '2027-03-14', end: '2027-03-20' },
    ]);
  });

  it('shortens the periods beside a stub from an earlier pay schedule', () => {
    const stubRange = { start: '2027-03-10', end: '2027-03-23' };

    expect(
      listClaimPeriods(WEEKLY, [stubRange], { start: '2027-03-07', end: '2027-03-27' }),
    ).toEqual([
      { start: '2027-03-07', end: '2027-03-09' },
      stubRange,
      { start: '2027-03-24', end: '2027-03-27' },
    ]);
  });
});
