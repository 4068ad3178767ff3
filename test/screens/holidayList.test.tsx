import { pickDateOrTime, pressControl } from '@test/actions/controls';
import { buildRegionJob } from '@test/builders/jobs';
import { openScreen } from '@test/renderApp';
import { readStoredJob } from '@test/storedRecords';
import { screen } from '@testing-library/react-native';

async function openHolidayList(ruleSetId, overrides) {
  const job = buildRegionJob(ruleSetId, { rateCents: 3000, ...overrides });
  const services = await openScreen('Jobs', { jobs: [job] });
  await pressControl(/^Edit, Harbor Grill/);
  await pressControl(/^Extra pay/);
  await pressControl(/^Holiday dates, /);
  return services;
}

async function saveHolidays(services) {
  await pressControl('Done');
  await pressControl('Save job');
  return readStoredJob(services);
}

it('stores a bundled date that is turned off', async () => {
  const services = await openHolidayList('ca-on');

  await pressControl('Sat, Dec 25');

  expect((await saveHolidays(services)).removedHolidays).toEqual(['2027-12-25']);
});

it('restores a bundled date that is turned on again', async () => {
  const services = await openHolidayList('ca-on', { removedHolidays: ['2027-12-25'] });

  await pressControl('Sat, Dec 25');

  expect(await saveHolidays(services)).toMatchObject({ holidays: [], removedHolidays: [] });
});

it('adds a substitute day that is turned on', async () => {
  const services = await openHolidayList('nz');

  await pressControl(/^Mon, Dec 27, Only if/);

  expect((await saveHolidays(services)).holidays).toEqual(['2027-12-27']);
});

it('adds a special holiday in the Philippines', async () => {
  const services = await openHolidayList('ph');

  await pickDateOrTime('Add a special holiday', '2027-06-24');

  expect((await saveHolidays(services)).specialHolidays).toEqual(['2027-06-24']);
});

it('deletes an added date', async () => {
  const services = await openHolidayList('ca-on', { holidays: ['2027-08-02'] });

  await pressControl('Remove Mon, Aug 2');

  expect((await saveHolidays(services)).holidays).toEqual([]);
});

it("shows another year's dates, with the start of a part-day holiday", async () => {
  await openHolidayList('au-restaurant', { variantId: 'sa' });

  await pressControl('Previous year');

  expect(screen.getByRole('switch', { name: /^Thu, Dec 31.* From 7:00/ })).toBeChecked();
});
