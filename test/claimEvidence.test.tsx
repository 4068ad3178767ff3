import { enterText, flushUpdates, pickDateOrTime, pressControl } from '@test/actions/controls';
import { enterStub, openPayTab, submitStubForm } from '@test/actions/pay';
import { addShift, fillShiftForm } from '@test/actions/shiftEditor';
import { buildJob } from '@test/builders/jobs';
import { buildDailyShifts, buildDatedShift, buildShift } from '@test/builders/shifts';
import { readClaimPack } from '@test/operations/reportDocuments';
import { openScreen, renderApp, restartApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

/** In fake time. */
const ZIP_TIMEOUT_MS = 30_000;

function setClock({ clock }, now) {
  return flushUpdates(() => clock.setNow(now));
}

async function readSharedPack(services) {
  const { sharedFiles } = services.files;
  await waitFor(() => expect(sharedFiles).toHaveLength(1), { timeout: ZIP_TIMEOUT_MS });
  await flushUpdates();
  return readClaimPack(services, sharedFiles[0]);
}

/** Opens Reports with the control `label`, and shares the pack without a name or address. */
async function sharePack(services, label = 'Reports') {
  await pressControl(label);
  await pressControl('Share claim pack');
  await pressControl('Skip');
  return readSharedPack(services);
}

/** Clocks in at 17:00 and out at 23:00 on March 15, and types tips in the form that opens. */
async function clockShift() {
  const services = await renderApp({ now: '2027-03-15 17:00' });
  await pressControl('Start shift');
  await setClock(services, '2027-03-15 23:00');
  await pressControl('End shift');
  await fillShiftForm({ cashTips: '40', cardTips: '100' });
  await pressControl('Save shift');
  return services;
}

describe('the amount of a claim', () => {
  it('shows the whole 50-hour workweek, with the days before the period as context', async () => {
    const services = await openPayTab({
      now: '2026-02-03 12:00',
      jobs: [buildJob({ rateCents: 213, payPeriod: 'semimonthly' })],
      shifts: buildDailyShifts('2026-01-12', [10, 10, 10, 10, 10], { cashTipsCents: 15_000 }),
    });
    await enterStub({ gross: '21.30' });

    const { firstPage, text } = await sharePack(services, 'Claim pack');

    expect(firstPage).toContain('Jan 16 – Jan 31, 2026 Wages $57.55 $21.30 $36.25');
    expect(text.match(/Context only: belongs to the previous pay period/g)).toHaveLength(4);
    expect(text).toContain('Whole workweek: 50 h worked, 10 h of it overtime.');
    expect(text).toContain('$7.25 × 1.5 − $5.12 tip credit = $5.755 10 h × $5.755 $57.55');
  });

  it('claims 237.00 of tips, with the card tips and tip-out of each shift', async () => {
    const services = await openPayTab({
      jobs: [buildJob({ tipPaymentMethod: 'paycheck', tipOutSource: 'cardTips' })],
      shifts: [
        buildDatedShift('2027-03-15', { cardTipsCents: 18_000, tipOutCents: 2000 }),
        buildDatedShift('2027-03-16', { cardTipsCents: 26_700, tipOutCents: 3000 }),
      ],
    });
    await pressControl('Compare stub');
    await enterText('Tips paid on this check', '160');
    await submitStubForm({ gross: '480' });

    const { firstPage, rows } = await sharePack(services, 'Claim pack');

    expect(firstPage).toContain('Unpaid wages $0.00 Unpaid tips $237.00 Total claimed $237.00');
    expect(rows).toContainEqual(['Mar 15', '$180.00', '−$20.00']);
    expect(rows).toContainEqual(['Mar 16', '$267.00', '−$30.00']);
  });

  it('labels a raise to 17 that was paid at 15 as the agreed rate', async () => {
    const rates = [{ baseRateCents: 1500 }, { effectiveFrom: '2027-03-14', baseRateCents: 1700 }];
    const services = await openPayTab({ jobs: [buildJob({ rates })], shifts: [buildShift()] });
    await enterStub({ gross: '120' });

    const { firstPage, text } = await sharePack(services, 'Claim pack');

    expect(firstPage).toContain('the old rate of $15.00, which became $17.00');
    expect(text).toMatch(/Agreed rate [^$]* \$17\.00\/h/);
  });
});

describe('how a shift was recorded', () => {
  it('marks a shift as clocked live when its tips were typed after End', async () => {
    const { text } = await sharePack(await restartApp(await clockShift()));

    expect(text).toContain('5:00 – 11:00 PM Clocked live 6 h');
    expect(text).toContain('No value in these shifts was changed');
  });

  it('lists a correction before the first entries, which share one row', async () => {
    const services = await clockShift();
    await setClock(services, '2027-03-16 09:00');
    await pressControl(/^Mon, Mar 15, /);
    await fillShiftForm({ cashTips: '55' });
    await pressControl('Save shift');

    const { rows } = await sharePack(await restartApp(services));

    expect(rows.slice(-3)).toEqual([
      ['Mar 15 5:00 – 11:00 PM', 'Mar 16, 9:00 AM', 'Cash tips', '$40.00', '$55.00'],
      ['March 2027', 'Entered on', 'What was entered'],
      ['Mar 15', 'Mar 15, 11:00 PM', 'Cash tips $40.00 · Card tips $100.00'],
    ]);
  });

  it('dates an end that was typed the next day', async () => {
    const services = await renderApp({ now: '2027-03-15 17:00' });
    await pressControl('Start shift');
    await setClock(services, '2027-03-16 18:00');
    await pressControl('I ended at…');
    await pickDateOrTime(/^End time/, '23:00');
    await pressControl('End at this time');

    const { text } = await sharePack(await restartApp(services));

    expect(text).toContain('In: Clocked live Out: Entered afterward (Mar 16, 6:00 PM)');
  });

  it('dates a whole shift that was typed weeks later', async () => {
    const services = await renderApp({ now: '2027-03-25 10:00' });
    await addShift({ date: '2027-03-02', start: '17:00', end: '23:00' });

    const { text } = await sharePack(await restartApp(services));

    expect(text).toContain('Tue Mar 2 5:00 – 11:00 PM Entered afterward (Mar 25, 10:00 AM)');
  });
});

it('includes a stub photo that was attached before a restart', async () => {
  const services = await openPayTab({ shifts: [buildShift()] });
  await pressControl('Compare stub');
  await pressControl('Choose from your photos');
  await submitStubForm({ gross: '150' });

  const { zip, text } = await sharePack(await restartApp(services));

  expect(text).toContain('stub-2027-03-20-0001.jpg Pay stub Mar 14 – Mar 20, 2027');
  expect(await zip.file('photos/stub-2027-03-20-0001.jpg').async('text')).toBe('pixels');
});

describe('before sharing', () => {
  it('prints the name and address that it asked for', async () => {
    const services = await openScreen('Reports', { shifts: [buildShift()] });
    await pressControl('Share claim pack');
    await enterText('Your full name', 'Ana Ruiz');
    await enterText('Employer’s address', '1 Quay St');
    await pressControl('Save and share');

    const { firstPage } = await readSharedPack(services);

    expect(firstPage).toMatch(/Ana Ruiz .* Harbor Grill LLC 1 Quay St/);
  });

  it('asks nothing when the name and address are stored', async () => {
    const services = await openScreen('Reports', {
      jobs: [buildJob({ employerAddress: '1 Quay St' })],
      shifts: [buildShift()],
      settings: { workerName: 'Ana Ruiz' },
    });

    await pressControl('Share claim pack');

    expect((await readSharedPack(services)).firstPage).toContain('Ana Ruiz');
  });

  it('says that claims have time limits', async () => {
    await openScreen('Reports');

    expect(screen.getByText(/time limits, some as short as three months/)).toBeOnTheScreen();
  });
});
