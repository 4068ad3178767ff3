import { pressControl } from '@test/actions/controls';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

it('adding a second job on the free tier opens the paywall', async () => {
  await renderApp({ tier: 'free' });

  await pressControl('Jobs');
  await pressControl('Add a job');

  expect(await screen.findByLabelText(/^Try 7 days/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Job name', { includeHiddenElements: true })).toBeNull();
});
