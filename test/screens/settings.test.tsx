import { pressControl } from '@test/actions/controls';
import { parseInstant } from '@test/builders/times';
import { openScreen, restartApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '@/theme/colors';

it('keeps the chosen language across a restart', async () => {
  const services = await openScreen('Settings');
  await pressControl(/^Language/);
  await pressControl('Español');

  await restartApp(services);

  expect(screen.getByLabelText('Turnos')).toBeOnTheScreen();
});

it('returns to the phone’s language', async () => {
  await openScreen('Settings', {
    settings: { language: 'en' },
    deviceLocale: { languageCodes: ['fr'] },
  });

  await pressControl('Language, English');
  await pressControl('Phone’s language');

  expect(screen.getByText('Langue')).toBeOnTheScreen();
});

it('applies the dark theme', async () => {
  await openScreen('Settings');

  await pressControl(/^Theme/);
  await pressControl('Dark');

  expect(screen.getByText('Theme')).toHaveStyle({ color: DARK_COLORS.textPrimary });
});

it('shows the date of the last backup in the phone’s time zone', async () => {
  await openScreen('Settings', { settings: { lastBackupAtMs: parseInstant('2027-03-10 23:30') } });

  expect(screen.getByText('Last backup: Mar 10, 2027')).toBeOnTheScreen();
});

it('shows when the trial ends', async () => {
  await openScreen('Settings', { tier: 'trial', now: '2027-03-19 18:00' });

  expect(screen.getByText(/^Ends Mar 26, 2027, then renews/)).toBeOnTheScreen();
});

it('opens the store’s subscription page', async () => {
  const { billing, openUrl } = await openScreen('Settings', { tier: 'trial' });

  await pressControl('Manage or cancel subscription');

  expect(openUrl).toHaveBeenCalledWith(billing.storefront.manageUrl);
});

it('reports that there is no purchase to restore', async () => {
  await openScreen('Settings', { tier: 'free' });

  await pressControl('Restore purchases');

  expect(screen.getByText(/has no active Shiftjar Pro/)).toBeOnTheScreen();
});

it('removes the restore message after a purchase', async () => {
  await openScreen('Settings', { tier: 'free' });
  await pressControl('Restore purchases');

  await pressControl('Get Shiftjar Pro');
  await pressControl(/^Try 7 days/);

  expect(screen.getByText('Shiftjar Pro, free trial')).toBeOnTheScreen();
  expect(screen.queryByText(/has no active Shiftjar Pro/)).not.toBeOnTheScreen();
});

it('reminds a subscriber who buys lifetime to cancel the subscription', async () => {
  await openScreen('Settings', { tier: 'trial' });

  await pressControl('Switch to lifetime');
  await pressControl('Buy lifetime');

  expect(screen.getByText('Shiftjar Pro, lifetime')).toBeOnTheScreen();
  expect(screen.getByText(/^Lifetime doesn’t stop your monthly plan/)).toBeOnTheScreen();
});

it('shows the privacy statement inside the app', async () => {
  await openScreen('Settings');

  await pressControl(/^Your privacy/);

  expect(screen.getByText(/are kept on this phone/)).toBeOnTheScreen();
});
