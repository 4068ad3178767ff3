import { enterText, pressControl } from '@test/actions/controls';

/** Picks a region by its English name, in onboarding or in the job form. */
export async function selectRegion(name) {
  await pressControl(/^Overtime rules,/);
  await enterText('Search states and countries', name);
  await pressControl(new RegExp(`^${name.replace(/[().]/g, '\\$&')}(,|$)`));
  await pressControl(`Choose: ${name}`);
}

/** Goes from the first step to the second and fills it in. `rate` is the text to type. */
export async function enterFirstJob({
  name = 'Harbor Grill',
  employer = 'Harbor Grill LLC',
  rate = '20',
  region = undefined,
} = {}) {
  await pressControl('Continue');
  await enterText('Job name', name);
  await enterText('Employer', employer);
  await enterText('Hourly rate, before tips', rate);
  if (region) await selectRegion(region);
}

/**
 * Goes from a new install, `renderApp({ jobs: [] })`, to Today. It takes the options of
 * `enterFirstJob`. By default the job is tipped, federal and paid weekly from Sunday.
 */
export async function completeOnboarding(job) {
  await enterFirstJob(job);
  await pressControl('Continue');
  await pressControl('Start tracking');
}
