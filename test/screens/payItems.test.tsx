import { enterText, pickDateOrTime, pressControl } from '@test/actions/controls';
import { addShift, openNewShift } from '@test/actions/shiftEditor';
import { buildJob } from '@test/builders/jobs';
import { buildBonus, buildTipPayout } from '@test/builders/payItems';
import { buildHoursShift } from '@test/builders/shifts';
import { openScreen } from '@test/renderApp';
import { readStoredRecords, readStoredShifts } from '@test/storedRecords';
import { screen } from '@testing-library/react-native';

const WEEK = { start: '2027-03-14', end: '2027-03-18' };

async function openNewPayItem(kindLabel, options) {
  const services = await openNewShift(options);
  await pressControl('Not a shift?');
  await pressControl(kindLabel);
  return services;
}

async function saveAndReadPayItems(services) {
  await pressControl('Save');
  return (await readStoredRecords(services)).payItems;
}

describe('a paid day off', () => {
  it('proposes the hours at the full rate, not at the tipped rate', async () => {
    const services = await openNewPayItem('Paid day off', {
      jobs: [buildJob({ rateCents: 213 })],
    });

    await enterText('Hours paid', '8');

    expect(await saveAndReadPayItems(services)).toMatchObject([
      { kind: 'paidLeave', minutes: 480, amountCents: 5800 },
    ]);
  });

  it('keeps a typed amount when the hours change', async () => {
    await openNewPayItem('Paid day off');
    await enterText('Amount', '99');

    await enterText('Hours paid', '8');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('99');
  });

  it('appears in Shifts for a job with no shifts', async () => {
    await openNewPayItem('Paid day off');
    await enterText('Hours paid', '8');

    await pressControl('Save');

    expect(screen.getByLabelText(/Paid day off, 8 h, \$160.00$/)).toBeOnTheScreen();
  });
});

describe('a bonus', () => {
  const payItems = [buildBonus('2027-03-15', 5000)];

  it('is added as a gift on a calendar day', async () => {
    const services = await openScreen('Shifts', { shifts: [buildHoursShift('2027-03-10')] });
    await pressControl('Calendar');
    await pressControl(/^Wednesday, March 10/);
    await pressControl('Add a bonus or other pay');
    await pressControl('Bonus');

    await enterText('Amount', '50');
    await pressControl(/^It was a gift/);

    expect(await saveAndReadPayItems(services)).toMatchObject([
      { kind: 'bonus', date: '2027-03-10', amountCents: 5000, isDiscretionary: true },
    ]);
  });

  it('is edited from its row', async () => {
    const services = await openScreen('Shifts', { payItems });
    await pressControl('Mon, Mar 15, Bonus, $50.00');

    await enterText('Amount', '75');

    expect(await saveAndReadPayItems(services)).toMatchObject([{ amountCents: 7500 }]);
  });

  it('is deleted from its editor', async () => {
    const services = await openScreen('Shifts', { payItems });
    await pressControl('Mon, Mar 15, Bonus, $50.00');

    await pressControl('Delete bonus');
    await pressControl('Delete');

    expect((await readStoredRecords(services)).payItems).toEqual([]);
  });

  it('appears in the calendar', async () => {
    await openScreen('Shifts', { payItems, settings: { shiftsView: 'calendar' } });

    expect(screen.getByLabelText('Monday, March 15, $50.00 earned')).toBeOnTheScreen();
  });
});

describe('a tip payout', () => {
  it('asks how the first one is paid', async () => {
    const services = await openNewPayItem('Tip payout');
    await enterText('Amount', '300');

    expect(await saveAndReadPayItems(services)).toEqual([]);
    expect(screen.getByText('Choose how it is paid.')).toBeOnTheScreen();
  });

  it('continues from the previous payout', async () => {
    const previous = buildTipPayout({ start: '2027-03-01', end: '2027-03-07' }, 100, {
      isOnPaycheck: true,
    });
    const services = await openNewPayItem('Tip payout', { payItems: [previous] });

    await enterText('Amount', '300');

    expect((await saveAndReadPayItems(services))[1]).toMatchObject({
      start: '2027-03-08',
      isOnPaycheck: true,
    });
  });

  it('proposes the last whole workweek, and names its paycheck', async () => {
    const services = await openNewPayItem('Tip payout', { now: '2027-03-22 12:00' });

    await enterText('Amount', '90');
    await pressControl('On my paycheck, The one on Mar 26');

    expect(await saveAndReadPayItems(services)).toMatchObject([
      { start: '2027-03-14', date: '2027-03-20' },
    ]);
  });

  it('continues from the previous payout of a job that is selected in the form', async () => {
    const services = await openNewPayItem('Tip payout', {
      jobs: [buildJob(), buildJob({ id: 'job-2', name: 'Luna Café' })],
      payItems: [
        buildTipPayout({ start: '2027-02-21', end: '2027-02-27' }, 100, { jobId: 'job-2' }),
      ],
    });

    await pressControl('Luna Café');
    await enterText('Amount', '300');

    expect((await saveAndReadPayItems(services))[1]).toMatchObject({ start: '2027-02-28' });
  });

  it('refuses a first day after the last', async () => {
    await openNewPayItem('Tip payout');
    await enterText('Amount', '300');

    await pickDateOrTime(/^First day/, '2027-03-25');
    await pressControl('Save');

    expect(screen.getByText('The first day is after the last.')).toBeOnTheScreen();
  });

  it('shows as the tips of the shifts that it covers', async () => {
    await openScreen('Shifts', {
      shifts: [buildHoursShift('2027-03-15'), buildHoursShift('2027-03-16')],
      payItems: [buildTipPayout(WEEK, 30000)],
    });

    expect(screen.getAllByText('$150.00 tips')).toHaveLength(2);
    expect(screen.getByText('10 h · $500.00')).toBeOnTheScreen();
  });
});

describe('the centre button', () => {
  it.each(['Shifts', 'Pay'])('adds to the job that %s shows', async (tabLabel) => {
    const services = await openScreen(tabLabel, {
      jobs: [buildJob(), buildJob({ id: 'job-2', name: 'Luna Café' })],
    });
    await pressControl(/^Job, /);
    await pressControl(/^Luna Café/);

    await addShift();

    expect(await readStoredShifts(services)).toMatchObject([{ jobId: 'job-2' }]);
  });
});
