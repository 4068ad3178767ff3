import { tipPoolFormSchema } from './tipPoolForm';

const VALUES = {
  method: 'hours',
  total: '1000',
  ownUnits: '8',
  teamUnits: '32',
  includesOwnTips: true,
};

it.each([
  ['hours', '8', '32', 25000],
  ['hours', '7:20', '22', 33333],
  ['hours', '7,33', '22', 33318],
  ['hours', '8', '8', 100000],
  ['points', '2', '3', 66667],
])('splits 1,000 by %s, %s of %s, as %i cents', (method, ownUnits, teamUnits, shareCents) => {
  expect(tipPoolFormSchema.parse({ ...VALUES, method, ownUnits, teamUnits }).shareCents).toBe(
    shareCents,
  );
});

it.each([
  ['0', 'editor.pool.errors.teamIsZero'],
  ['7', 'editor.pool.errors.teamBelowOwn'],
  ['many', 'common.invalidHours'],
  ['', 'common.invalidHours'],
])('refuses team hours of %j with %s', (teamUnits, message) => {
  const { error } = tipPoolFormSchema.safeParse({ ...VALUES, teamUnits });

  expect(error.issues[0]).toMatchObject({ path: ['teamUnits'], message });
});
