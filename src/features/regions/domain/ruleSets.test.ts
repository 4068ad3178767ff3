import { getRuleSet, listRuleSets } from './ruleSets';
import { getRuleSetUsage } from './ruleSetUsage';

it('has 50 states, the District of Columbia and Puerto Rico, each once', () => {
  const ids = listRuleSets()
    .map(({ id }) => id)
    .filter((id) => /^us-[a-z]{2}$/.test(id));

  expect([ids.length, new Set(ids).size]).toEqual([52, 52]);
});

it('throws for an unknown id', () => {
  expect(() => getRuleSet('us-zz')).toThrow(
    'ruleSetId must name a bundled rule set, received "us-zz"',
  );
});

it.each([
  ['us', []],
  ['us-ca', ['compressedSchedule', 'voluntarySplitShifts']],
  ['us-ny', ['outsideHospitality']],
  ['au-hospitality', ['casual']],
  ['au-restaurant', ['casual', 'awardLevel3OrHigher']],
  ['co', ['compressedSchedule', 'nonSundayRestDay', 'restDayIncluded']],
  ['za', ['sixDayWeek', 'ordinarilyWorksSundays']],
])('%s uses the options %j', (ruleSetId, options) => {
  expect(getRuleSetUsage(getRuleSet(ruleSetId)).options).toEqual(options);
});

it.each([
  ['usesRestDays', ['mx', 'br', 'ar', 'co', 'pe', 'do', 'ph', 'ae']],
  ['usesSpecialHolidays', ['ph']],
  ['usesContractOvertime', ['gb', 'ie', 'nz', 'custom']],
])('%s is true only for %j', (field, expectedIds) => {
  const ruleSets = listRuleSets().filter((ruleSet) => getRuleSetUsage(ruleSet)[field]);

  expect(ruleSets.map(({ id }) => id)).toEqual(expectedIds);
});
