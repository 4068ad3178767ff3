import { openBackupScreen, pressCreateBackup } from '@test/actions/backup';
import { flushUpdates, pressControl } from '@test/actions/controls';
import { buildJob } from '@test/builders/jobs';
import { buildRunningShift, buildShift } from '@test/builders/shifts';
import { parseInstant } from '@test/builders/times';
import { renderApp, restartApp } from '@test/renderApp';
import { readStoredRecords } from '@test/storedRecords';
import { act, screen } from '@testing-library/react-native';

const PAYWALL_TITLE = 'Know what you’re owed';
const TWO_JOBS = [buildJob(), buildJob({ id: 'job-2', name: 'Blue Bar', employer: 'Blue LLC' })];

/** Opens the paywall from Settings on the free tier. */
async function openPaywall(configureBilling = (_billing) => {}) {
  const services = await renderApp({ tier: 'free' });
  await flushUpdates(() => configureBilling(services.billing));
  await pressControl('Settings');
  await pressControl('Get Shiftjar Pro');
  return services;
}

async function startTrial(behavior) {
  const services = await openPaywall();
  services.billing.setBehavior(behavior);
  await pressControl(/^Try 7 days/);
  return services;
}

describe('the paywall', () => {
  it('states the trial’s length, the price after it and how to cancel', async () => {
    await openPaywall();

    expect(screen.getByLabelText('Try 7 days, then $2.99 a month')).toBeOnTheScreen();
    expect(screen.getByText(/^Renews monthly.* cancel in your App Store/)).toBeOnTheScreen();
  });

  it('shows the billed price larger than the trial', async () => {
    await openPaywall();

    expect(screen.getByText('$2.99 a month')).toHaveStyle({ fontSize: 20 });
    expect(screen.getByText('7 days free')).toHaveStyle({ fontSize: 13 });
  });

  it('offers no second trial', async () => {
    await openPaywall((billing) => billing.expireTrial());

    expect(screen.getByLabelText('Subscribe')).toBeOnTheScreen();
    expect(screen.getByText(/^\$2\.99 today, then every month/)).toBeOnTheScreen();
  });

  it('links to the hosted terms', async () => {
    const { billing, openUrl } = await openPaywall();
    billing.storefront.termsUrl = 'https://example.com/terms';

    await pressControl('Terms');

    expect(openUrl).toHaveBeenCalledWith('https://example.com/terms');
  });

  it('loads the prices on a retry after the store was unreachable', async () => {
    const services = await openPaywall((billing) => billing.setBehavior({ status: 'unreachable' }));
    services.billing.setBehavior({});

    await pressControl('Try again');

    expect(screen.getByLabelText('Monthly, $2.99 a month, 7 days free')).toBeOnTheScreen();
  });

  it('sells the selected plan', async () => {
    await openPaywall();

    await pressControl('Lifetime, $29.99 once');
    await pressControl('Buy lifetime');

    expect(screen.getByText('Shiftjar Pro, lifetime')).toBeOnTheScreen();
  });

  it('restores a purchase made on another phone', async () => {
    await openPaywall((billing) => billing.purchase('lifetime'));

    await pressControl('Restore purchases');

    expect(screen.getByText('Shiftjar Pro, lifetime')).toBeOnTheScreen();
  });
});

describe('a slow purchase', () => {
  const delayMs = 30_000;
  let billing;
  beforeEach(async () => {
    ({ billing } = await startTrial({ delayMs }));
  });

  it('keeps the paywall open with a spinner', () => {
    expect(screen.getByLabelText(/^Try 7 days/)).toBeBusy();
  });

  it('ignores Restore purchases and keeps waiting', async () => {
    jest.spyOn(billing, 'restore');

    await pressControl('Restore purchases');

    expect(billing.restore).not.toHaveBeenCalled();
    expect(screen.getByLabelText(/^Try 7 days/)).toBeBusy();
  });

  it('changes the tier only when the result arrives, even after the paywall is closed', async () => {
    await pressControl('Close');
    expect(screen.getByText('Free plan')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(delayMs));

    expect(screen.getByText('Shiftjar Pro, free trial')).toBeOnTheScreen();
  });
});

describe('an incomplete purchase', () => {
  it('shows no message when the user cancels', async () => {
    await startTrial({ status: 'cancelled' });

    expect(screen.getByLabelText(/^Try 7 days/)).not.toBeBusy();
    expect(screen.queryByText(/try again|pending/)).not.toBeOnTheScreen();
  });

  it.each([
    ['refused', /^The purchase didn’t go through/],
    ['unreachable', /^Can’t reach the store/],
    ['pending', /^Your payment is pending/],
  ])('explains the status %s and keeps the free tier', async (status, expectedMessage) => {
    await startTrial({ status });
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

    await pressControl('Close');

    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  it.each([
    ['App Store', /^Your payment is pending. Pro turns on once it’s approved.$/],
    ['Google Play', /open Shiftjar within 3 days/],
  ])('says what a pending payment needs on %s', async (name, expectedMessage) => {
    const { billing } = await openPaywall(({ storefront }) => Object.assign(storefront, { name }));
    billing.setBehavior({ status: 'pending' });

    await pressControl(/^Try 7 days/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('unlocks when the pending payment is approved', async () => {
    const { billing } = await startTrial({ status: 'pending' });

    await flushUpdates(billing.approvePendingPurchase);

    expect(screen.getByText('Shiftjar Pro, free trial')).toBeOnTheScreen();
  });
});

describe('a locked feature that opened the paywall', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({ tier: 'free', jobs: TWO_JOBS });
    await pressControl('Harbor Grill. Change job');
    await pressControl(/^Blue Bar/);
  });

  it('runs after the purchase', async () => {
    await pressControl(/^Try 7 days/);

    expect(screen.queryByText(PAYWALL_TITLE)).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Blue Bar. Change job')).toBeOnTheScreen();
  });

  it('does not run on a later purchase once the paywall is closed', async () => {
    await pressControl('Close');

    await flushUpdates(() => services.billing.setTier('pro'));

    expect(screen.getByLabelText('Harbor Grill. Change job')).toBeOnTheScreen();
  });
});

describe('the entitlement', () => {
  it('comes from the cache when the app launches offline', async () => {
    const services = await renderApp({ tier: 'pro' });

    await restartApp(services, () => services.billing.setBehavior({ status: 'unreachable' }));
    await pressControl('Settings');

    expect(screen.getByText('Shiftjar Pro, lifetime')).toBeOnTheScreen();
  });

  it('is refreshed on return to the foreground', async () => {
    const { billing, lifecycle } = await renderApp({ tier: 'free' });
    await pressControl('Settings');
    await flushUpdates(() => lifecycle.setStatus('background'));
    await billing.purchase('lifetime');

    await flushUpdates(() => lifecycle.setStatus('active'));

    expect(screen.getByText('Shiftjar Pro, lifetime')).toBeOnTheScreen();
  });
});

describe('after the trial lapses with two jobs', () => {
  async function renderLapsedApp(options = {}) {
    const services = await renderApp({ tier: 'trial', jobs: TWO_JOBS, ...options });
    await flushUpdates(services.billing.expireTrial);
    return services;
  }

  it('lists the shifts of both jobs', async () => {
    await renderLapsedApp({ shifts: [buildShift(), buildShift({ jobId: 'job-2' })] });

    await pressControl('Shifts');

    expect(screen.getAllByLabelText(/^Mon, Mar 15/)).toHaveLength(2);
  });

  it('shows the photos of a locked job’s shift', async () => {
    const photos = [{ id: 'photo-1', takenAtMs: parseInstant('2027-03-15 17:00') }];
    await renderLapsedApp({ shifts: [buildShift({ jobId: 'job-2', photos })] });

    await pressControl('Shifts');
    await pressControl(/^Mon, Mar 15/);

    expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  it('locks the Pay tab', async () => {
    await renderLapsedApp();

    await pressControl(/^Pay($|,)/);

    expect(screen.getByLabelText('Subscribe')).toBeOnTheScreen();
  });

  it('stops asking for a job once one is kept', async () => {
    await renderLapsedApp();

    await pressControl('Keep this job');

    expect(screen.queryByText('The free plan covers one job')).not.toBeOnTheScreen();
  });

  it('asks again when the job from an earlier lapse is no longer the one in use', async () => {
    await renderLapsedApp({ settings: { freeTierJobId: 'job-1', activeJobId: 'job-2' } });

    expect(screen.getByText('The free plan covers one job')).toBeOnTheScreen();
  });

  it('saves a backup', async () => {
    const { files } = await renderLapsedApp();
    await openBackupScreen();

    await pressCreateBackup();
    await pressControl('Save to a folder');

    expect(files.savedFiles).toHaveLength(1);
  });

  it('leads from Today to the choice of the usable job', async () => {
    await renderLapsedApp();

    await pressControl('Choose another');

    expect(screen.getByLabelText('Use this job, Blue Bar')).toBeOnTheScreen();
  });

  it('ends a running shift of the locked job', async () => {
    const services = await renderLapsedApp({ runningShift: buildRunningShift({ jobId: 'job-2' }) });

    await pressControl('End shift');

    expect(await readStoredRecords(services)).toMatchObject({
      runningShift: null,
      shifts: [{ jobId: 'job-2' }],
    });
  });
});
