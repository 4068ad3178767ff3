import { enterText, flushUpdates, pressControl } from '@test/actions/controls';
import { renderApp } from '@test/renderApp';
import { readStoredJob } from '@test/storedRecords';
import { fireEvent, screen, within } from '@testing-library/react-native';

async function startFirstJob(deviceLocale) {
  const services = await renderApp({ jobs: [], deviceLocale });
  await pressControl('Continue');
  await enterText('Job name', 'Harbor Grill');
  await enterText('Hourly rate, before tips', '30');
  return services;
}

async function searchRegion(query) {
  await pressControl(/^City, state or country, /);
  await enterText('Search for a place', query);
}

async function chooseRegion(query, name) {
  await searchRegion(query);
  await pressControl(new RegExp(`^${name}, `));
  await pressControl(`Choose: ${name}`);
}

async function pressAnswer(question, answer) {
  const control = within(screen.getByLabelText(question)).getByLabelText(answer);
  await flushUpdates(() => void fireEvent.press(control));
}

async function finishFirstJob(services) {
  await pressControl('Continue');
  await pressControl('Start tracking');
  return readStoredJob(services);
}

it('requires a choice on a US phone instead of preselecting federal rules', async () => {
  await startFirstJob();

  await pressControl('Continue');

  expect(screen.getByText('Choose where you work.')).toBeOnTheScreen();
});

it("shows Chicago's minimum and cash minimum once it is chosen", async () => {
  await startFirstJob();

  await chooseRegion('chicago', 'Chicago');

  expect(screen.getByLabelText('City, state or country, Chicago, Illinois')).toBeOnTheScreen();
  expect(screen.getByText(/^Minimum wage \$17\.05, or \$12\.96 before tips\./)).toBeOnTheScreen();
});

it('offers the states for a city that is not listed', async () => {
  await startFirstJob();

  await searchRegion('Birmingham');

  expect(
    screen.getByText('We don’t list “Birmingham”. Pick its state or country.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Alabama, United States')).toBeOnTheScreen();
});

it.each([
  [/^Cook County, Minimum wage \$15\.40/, 'cook-county'],
  [/^Somewhere else in Illinois, Minimum wage \$15\.00/, undefined],
])('after Illinois, the answer %s stores the variant %s', async (label, expected) => {
  const services = await startFirstJob();
  await chooseRegion('illinois', 'Illinois');

  await pressControl(label);
  await pressControl('Done');

  const job = await finishFirstJob(services);
  expect([job.terms[0].variantId, Boolean(job.needsRegionReview)]).toEqual([expected, false]);
});

it('asks in New York whether the job is in a restaurant or hotel', async () => {
  const services = await startFirstJob();
  await chooseRegion('NYC', 'New York City');

  await pressAnswer('Is it a restaurant or hotel?', 'No');

  expect((await finishFirstJob(services)).terms[0].options).toEqual(['outsideHospitality']);
});

it('asks in a proposed Brazil whether the rate includes rest days', async () => {
  const services = await startFirstJob({ regionCode: 'BR' });

  await pressAnswer('Does your rate already include rest days?', 'Yes');

  expect((await finishFirstJob(services)).terms[0].options).toEqual(['restDayIncluded']);
});

it('asks for the state in a proposed Australia', async () => {
  const services = await startFirstJob({ regionCode: 'AU' });

  await pressControl('Which state do you work in?');
  await pressControl('Victoria');
  await pressControl('Done');

  expect((await finishFirstJob(services)).terms[0].variantId).toBe('vic');
});

it('leaves a skipped restaurant question for Pay to ask', async () => {
  const services = await startFirstJob();
  await chooseRegion('NYC', 'New York City');

  expect((await finishFirstJob(services)).needsOptionAnswer).toBe(true);
});

it('records an answer that equals the default', async () => {
  const services = await startFirstJob({ regionCode: 'BR' });

  await pressAnswer('Does your rate already include rest days?', 'No');

  expect((await finishFirstJob(services)).needsOptionAnswer).toBeUndefined();
});

it('leaves a skipped age question for Pay to ask', async () => {
  const services = await startFirstJob({ regionCode: 'GB' });

  expect((await finishFirstJob(services)).needsRegionReview).toBe(true);
});
