import { pressControl } from '@test/actions/controls';
import { buildJob } from '@test/builders/jobs';
import { renderApp } from '@test/renderApp';

export const RATE_LABEL = 'Hourly rate, before tips';

export async function openJobForm(jobFields = {}, options = {}) {
  const services = await renderApp({ jobs: [buildJob(jobFields)], ...options });
  await pressControl('Jobs');
  await pressControl('Edit, Harbor Grill');
  return services;
}
