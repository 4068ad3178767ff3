import { enterText, pressControl } from '@test/actions/controls';
import { screen } from '@testing-library/react-native';

/** Picks a region by its English name, in onboarding or in the job form. */
export async function selectRegion(name) {
  await pressControl(/^City, state or country,/);
  await enterText('Search for a place', name);
  await pressControl(new RegExp(`^${name.replace(/[().]/g, '\\$&')}(,|$)`));
  await pressControl(`Choose: ${name}`);
  if (!screen.queryByLabelText(/^Somewhere else in/)) return;
  await pressControl(/^Somewhere else in/);
  await pressControl('Done');
}

/** Goes from the first step to the second and fills it in. `rate` is the text to type. */
export async function enterFirstJob({
  name = 'Harbor Grill',
  employer = 'Harbor Grill LLC',
  rate = '20',
  region = 'Texas',
} = {}) {
  await pressControl('Continue');
  await enterText('Job name', name);
  await enterText('Employer', employer);
  await enterText('Hourly rate, before tips', rate);
  await selectRegion(region);
}

/**
 * Goes from a new install, `renderApp({ jobs: [] })`, to Today. It takes the options of
 * `enterFirstJob`. By default the job is tipped, in Texas and paid weekly from Sunday.
 */
export async function completeOnboarding(job) {
  await enterFirstJob(job);
  await pressControl('Continue');
  await pressControl('Start tracking');
}
